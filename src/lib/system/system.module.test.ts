import { AppState } from 'react-native';
import { system } from './system.module';

jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));

test('only becoming active counts as the foreground', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  AppState.addEventListener.mockReturnValue({ remove });
  const unsubscribe = system.onForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
