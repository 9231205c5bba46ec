// Uniwind's styles are compiled by Metro, so class names have no effect in Jest.
jest.mock('uniwind', () => ({
  withUniwind: (component: unknown) => component,
}));

// Importing expo-video throws without its native module.
jest.mock('expo-video', () => jest.requireActual<object>('./expoVideoFake'));

// Hermes lacks these, so the app and its libraries must work without them.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'Segmenter');

beforeEach(() => {
  jest.useFakeTimers();
});
