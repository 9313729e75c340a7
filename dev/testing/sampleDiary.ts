import { attachMedia } from '@/services/media/attachMedia';
import { addTag, addVenue } from './diaryActions';
import { addHeartRate, addRoute, createWorkoutFixture } from './fixtures';
import { createPickedMedia, createTestDiary, importFixtures } from './testDiary';

/** An installation past onboarding, with `fixtures` imported. */
export async function createOnboardedDiary(...fixtures) {
  const installation = await createTestDiary();
  await installation.diary.settings.updateSettings({ isOnboardingComplete: true });
  return { ...installation, workouts: await importFixtures(installation.diary, ...fixtures) };
}

/**
 * This week's run has a route, heart rate, the tag "Intervals", a photo, a video and an automatic
 * check-in at "Track". Last week's ride and gym workout have none of these.
 */
export async function createSampleDiary() {
  const installation = await createOnboardedDiary();
  const { adapters, diary } = installation;
  adapters.location.access = 'always';
  await addVenue(diary, 'Track');
  const workouts = await importFixtures(
    diary,
    addHeartRate(addRoute(createWorkoutFixture()), 150),
    createWorkoutFixture({ activityType: 'cycling', start: '2026-10-01T12:00:00+02:00' }),
    createWorkoutFixture({
      activityType: 'strength',
      start: '2026-09-30T12:00:00+02:00',
      distanceM: null,
    }),
  );
  await addTag(diary, 'Intervals', [workouts[0].id]);
  await attachMedia(diary, workouts[0].id, [
    await createPickedMedia(adapters),
    await createPickedMedia(adapters, { durationSec: 10 }),
  ]);
  return { ...installation, workouts };
}
