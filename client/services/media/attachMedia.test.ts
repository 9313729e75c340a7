import fs from 'node:fs';
import { listMedia } from '@/db/mediaRepository';
import { createPickedMedia } from '@dev/node/pickedFiles';
import { runTask } from '@dev/testing/diaryActions';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createTestDiary, importFixtures, listFiles } from '@dev/testing/testDiary';
import { deleteWorkout } from '../workouts/deleteWorkout';
import { attachMedia } from './attachMedia';
import { deleteOrphanedMedia, removeMedia, resolveMediaUri } from './mediaFiles';
import { PENDING_PICK_KEY, pickMedia, resumePendingPick } from './pickMedia';

let diary, adapters, workoutId;

beforeEach(async () => {
  ({ diary, adapters } = await createTestDiary());
  [{ id: workoutId }] = await importFixtures(diary, createWorkoutFixture());
});

async function attachItems(...optionsList) {
  return attachMedia(
    diary,
    workoutId,
    await Promise.all(optionsList.map((options) => createPickedMedia(adapters, options))),
  );
}

function listMediaFiles() {
  return listFiles(resolveMediaUri(diary, 'media'));
}

describe('attachMedia', () => {
  it('stores the file under a path relative to the diary', async () => {
    await attachItems({ content: 'sunrise' });

    const [{ localUri }] = await runTask(diary, listMedia);

    expect(localUri).toMatch(/^media\/\w+\.jpg$/);
    expect(fs.readFileSync(new URL(resolveMediaUri(diary, localUri)), 'utf8')).toBe('sunrise');
  });

  it('keeps a video of 300 s and names the limit for one of 301 s', async () => {
    expect(await attachItems({ durationSec: 301 }, { durationSec: 300 })).toEqual({
      addedCount: 1,
      rejections: ['Videos can be up to 5 minutes long.'],
    });
  });

  it('keeps 20 items and names the limit for the 21st', async () => {
    expect(await attachItems(...Array(21).fill({}))).toEqual({
      addedCount: 20,
      rejections: ['A workout holds up to 20 photos and videos.'],
    });
  });

  it('holds the limit across concurrent selections', async () => {
    await Promise.all([attachItems(...Array(15).fill({})), attachItems(...Array(15).fill({}))]);

    expect(await runTask(diary, listMedia)).toHaveLength(20);
  });

  it.each([12, 301])("leaves no picker's copy of a video of %d s", async (durationSec) => {
    const item = await createPickedMedia(adapters, { durationSec });

    await attachMedia(diary, workoutId, [item]);

    expect(await adapters.fileSystem.getFileSize(item.uri)).toBeNull();
  });

  it('keeps an item whose thumbnail fails, without the partial thumbnail', async () => {
    jest
      .spyOn(adapters.mediaLibrary, 'createThumbnail')
      .mockImplementation(async (_, targetUri) => {
        await adapters.fileSystem.writeFile(targetUri, 'partial');
        throw new Error('Cannot decode a frame');
      });

    await attachItems({ durationSec: 12 });

    expect(await runTask(diary, listMedia)).toMatchObject([{ kind: 'video', thumbUri: null }]);
    expect(listMediaFiles()).toHaveLength(1);
  });
});

describe('deleting media files', () => {
  it('deletes the files with their workout', async () => {
    await attachItems({}, {});
    expect(listMediaFiles()).toHaveLength(4);

    await deleteWorkout(diary, workoutId);

    expect(listMediaFiles()).toEqual([]);
  });

  it('deletes a file attached during workout deletion', async () => {
    const item = await createPickedMedia(adapters);

    await Promise.all([deleteWorkout(diary, workoutId), attachMedia(diary, workoutId, [item])]);

    expect(listMediaFiles()).toEqual([]);
  });

  it('removes an item whose file is already missing', async () => {
    await attachItems({});
    const [item] = await runTask(diary, listMedia);
    await adapters.fileSystem.deleteEntry(resolveMediaUri(diary, item.localUri));

    await removeMedia(diary, item);

    expect(await runTask(diary, listMedia)).toEqual([]);
    expect(listMediaFiles()).toEqual([]);
  });

  it('deletes only files without a media row', async () => {
    await attachItems({});
    const expectedFiles = listMediaFiles();
    await adapters.fileSystem.writeFile(resolveMediaUri(diary, 'media/orphan.jpg'), 'bytes');

    await deleteOrphanedMedia(diary);

    expect(listMediaFiles()).toEqual(expectedFiles);
  });
});

describe('pickMedia', () => {
  it('limits the selection to the items that still fit', async () => {
    await attachItems({}, {});
    const openPicker = jest.spyOn(adapters.mediaLibrary, 'pickMedia');

    await pickMedia(diary, workoutId);

    expect(openPicker).toHaveBeenCalledWith(18);
  });

  it('refuses a full workout, because a limit of 0 means unlimited', async () => {
    await attachItems(...Array(20).fill({}));

    await expect(pickMedia(diary, workoutId)).rejects.toThrow('Remove a photo or video');
  });

  it('resumes a selection once after the activity was destroyed', async () => {
    await adapters.keyValueStore.setItem(PENDING_PICK_KEY, workoutId);
    adapters.mediaLibrary.selection = [await createPickedMedia(adapters)];

    expect(await resumePendingPick(diary)).toEqual({ addedCount: 1, rejections: [] });
    expect(await resumePendingPick(diary)).toBeNull();
  });
});
