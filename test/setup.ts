// Uniwind's styles are compiled by Metro, so class names have no effect in Jest.
jest.mock('uniwind', () => ({
  withUniwind: (component: unknown) => component,
}));

// Importing expo-video throws without its native module.
jest.mock('expo-video', () => jest.requireActual<object>('./expoVideoFake'));

beforeEach(() => {
  jest.useFakeTimers();
});
