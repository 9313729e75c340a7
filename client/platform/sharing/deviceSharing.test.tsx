import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { createDeviceFileSystem } from '../files/deviceFileSystem';
import { createDeviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const fileSystem = createDeviceFileSystem();
const captureUri = `${fileSystem.cacheDirectory}/capture.png`;

it('passes the MIME type to the share sheet', async () => {
  await createDeviceSharing().shareFile(captureUri, 'image/png');

  expect(shareAsync).toHaveBeenCalledWith(captureUri, { mimeType: 'image/png' });
});

it.each([
  ['a path, as on iOS', captureUri.replace('file://', '')],
  ['a URI, as on Android', captureUri],
])('moves a capture that is returned as %s', async (_description, location) => {
  await fileSystem.writeFile(captureUri, 'png');
  captureRef.mockResolvedValue(location);

  await createDeviceSharing().captureView(
    { current: {} },
    `${fileSystem.cacheDirectory}/recap.png`,
  );

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual(['recap.png']);
});
