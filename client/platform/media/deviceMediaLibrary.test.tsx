import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { createDeviceFileSystem } from '../files/deviceFileSystem';
import { createDeviceMediaLibrary } from './deviceMediaLibrary';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.useFakeTimers();

const PHOTO = { uri: 'file:///cache/ImagePicker/a.heic', kind: 'photo', durationSec: null };
const VIDEO = { uri: 'file:///cache/ImagePicker/b.mov', kind: 'video', durationSec: 300.5 };
const PICKER_RESULT = {
  canceled: false,
  assets: [
    { uri: PHOTO.uri, type: 'image', duration: null, width: 4032, height: 3024 },
    { uri: VIDEO.uri, type: 'video', duration: 300_500, width: 1920, height: 1080 },
  ],
};

const library = createDeviceMediaLibrary();

describe('pickMedia', () => {
  it.each([
    ['a selection, with durations in seconds', PICKER_RESULT, [PHOTO, VIDEO]],
    ['a cancellation', { canceled: true, assets: null }, []],
  ])('converts %s', async (_description, result, expectedMedia) => {
    launchImageLibraryAsync.mockResolvedValue(result);

    expect(await library.pickMedia(20)).toEqual(expectedMedia);
  });

  it('limits the selection to maxCount', async () => {
    launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

    await library.pickMedia(3);

    expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
      { allowsMultipleSelection: true, selectionLimit: 3 },
    ]);
  });
});

describe('getPendingMedia', () => {
  it.each([
    ['a pending selection', PICKER_RESULT, [PHOTO, VIDEO]],
    ['no media when nothing is pending', null, []],
  ])('returns %s', async (_description, result, expectedMedia) => {
    getPendingResultAsync.mockResolvedValue(result);

    await expect(library.getPendingMedia()).resolves.toEqual(expectedMedia);
  });

  it('rejects when the pending selection failed', async () => {
    getPendingResultAsync.mockResolvedValue({
      code: 'ERR_FAILED_TO_WRITE_FILE',
      message: 'Disk full',
    });

    await expect(library.getPendingMedia()).rejects.toThrow('ERR_FAILED_TO_WRITE_FILE');
  });
});

describe('createThumbnail', () => {
  const fileSystem = createDeviceFileSystem();
  const targetUri = `${fileSystem.documentDirectory}/thumbnail.jpg`;
  let releasedNames;

  function createSharedObject(name, members = {}) {
    return { ...members, release: () => releasedNames.push(name) };
  }

  async function saveAsync() {
    const uri = `${fileSystem.cacheDirectory}/rendered.jpg`;
    await fileSystem.writeFile(uri, 'jpeg');
    return { uri, width: 480, height: 360 };
  }

  /** Like the iOS player, it has no frames before it is ready. */
  function mockPlayer() {
    const player = createSharedObject('player', {
      status: 'loading',
      addListener: jest.fn(),
      generateThumbnailsAsync: async () =>
        player.status === 'readyToPlay' ? [createSharedObject('frame')] : [],
      setStatus(status) {
        player.status = status;
        player.addListener.mock.lastCall?.[1]({ status });
      },
    });
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  beforeEach(async () => {
    releasedNames = [];
    const renderAsync = async () => createSharedObject('image', { saveAsync });
    const context = createSharedObject('context', { resize: () => context, renderAsync });
    ImageManipulator.manipulate.mockReturnValue(context);
    await fileSystem.deleteEntry(targetUri);
  });

  it('writes a photo thumbnail to targetUri', async () => {
    await library.createThumbnail(PHOTO, targetUri);

    expect(await fileSystem.getFileSize(targetUri)).toBe(4);
  });

  it('waits until a video is ready', async () => {
    const player = mockPlayer();

    const creation = library.createThumbnail(VIDEO, targetUri);
    await jest.advanceTimersByTimeAsync(2000);
    player.setStatus('readyToPlay');
    await creation;

    expect(await fileSystem.getFileSize(targetUri)).toBe(4);
  });

  it('rejects when a video never loads', async () => {
    mockPlayer();

    const creation = library.createThumbnail(VIDEO, targetUri);
    jest.advanceTimersByTime(10_000);

    await expect(creation).rejects.toThrow('No frame');
  });

  it('releases every native object', async () => {
    mockPlayer().setStatus('readyToPlay');

    await library.createThumbnail(VIDEO, targetUri);

    expect(releasedNames).toEqual(['context', 'image', 'frame', 'player']);
  });
});
