import './preview.css';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createPreviewServices } from './createPreviewServices';
import { readPreviewOptions } from './readPreviewOptions';

const options = readPreviewOptions();
const services = createPreviewServices(options);
const insets = { top: options.insetTop, bottom: options.insetBottom, left: 0, right: 0 };

function PreviewRoot(): ReactElement {
  return (
    <SafeAreaInsetsContext value={insets}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}

registerRootComponent(PreviewRoot);
