import { getFreeDiskStorage } from 'react-native-device-info';
import { disk } from './disk.module';

jest.mock('react-native-device-info', () => ({ getFreeDiskStorage: jest.fn() }));

test('a failure reads as unknown, and a full disk as 0', async () => {
  getFreeDiskStorage
    .mockResolvedValueOnce(-1)
    .mockRejectedValueOnce(new Error('no'))
    .mockResolvedValueOnce(0);
  expect(await disk.freeBytes()).toBeNull();
  expect(await disk.freeBytes()).toBeNull();
  expect(await disk.freeBytes()).toBe(0);
});
