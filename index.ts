import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createDeviceServices } from '@/platform/createDeviceServices';

// `App` hides the splash screen when its fonts are loaded.
void preventAutoHideAsync();

const services = createDeviceServices();

function PhoneRoot(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(PhoneRoot);
