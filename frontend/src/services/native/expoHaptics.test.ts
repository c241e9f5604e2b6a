import { notificationAsync } from 'expo-haptics';
import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics');

it('plays the success pattern', () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  expoHaptics.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('logs a failure instead of leaving the rejection unhandled', async () => {
  const error = new Error('Haptics are unavailable');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(notificationAsync).mockRejectedValue(error);

  expoHaptics.signalSuccess();
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith('Haptic feedback failed', error);
});
