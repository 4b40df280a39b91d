import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// An ES module, which Jest cannot require. expo-router calls it only for custom navigators.
jest.mock('standard-navigation', () => ({}));
// expo-router's testing library puts Reanimated's own mock in place, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Each test opens the app afresh, which Android's version would take for a recreated Activity.
jest.mock('@/infrastructure/runtime/useFreshRuntime', () => ({ useFreshRuntime: () => true }));
