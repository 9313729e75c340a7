import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

it.each([
  [1, false],
  [0, true],
])('pauses %i times when isActive changes to %s', (pauseCount, isActive) => {
  const player = { pause: jest.fn() };
  useVideoPlayer.mockReturnValue(player);
  const { rerender } = render(<DeviceVideoPlayer uri="file:///video.mp4" isActive />);

  rerender(<DeviceVideoPlayer uri="file:///video.mp4" isActive={isActive} />);

  expect(player.pause).toHaveBeenCalledTimes(pauseCount);
});
