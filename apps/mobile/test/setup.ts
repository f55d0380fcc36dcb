import { act, configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

// Toasts are in a module-level store, so one would reach the next test and its timer would keep the worker running.
afterEach(() => act(async () => void toast.dismiss()));
