import { getHrSamples, getRoute } from '@/db/seriesRepository';
import { getWorkout } from '@/db/workoutRepository';
import { createGpx, createGpxFileName } from '@/lib/route/gpx';
import type { DiaryStorage } from '../diary/types';
import { createTemporaryDirectory } from '../temporaryFiles';

/** Writes the workout's route as a GPX file and offers it in the share sheet. */
export async function exportRoute(
  { adapters, database }: DiaryStorage,
  workoutId: string,
): Promise<void> {
  const { fileName, gpx } = await database.runQuery(async (orm) => {
    const workout = await getWorkout(orm, workoutId);
    const route = await getRoute(orm, workout.routeRecordingId);
    const samples = await getHrSamples(orm, workout.hrRecordingId);
    return { fileName: createGpxFileName(workout), gpx: createGpx(workout, route, samples) };
  });
  const { fileSystem } = adapters;
  const uri = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
  try {
    await fileSystem.writeFile(uri, gpx);
  } catch (error) {
    await fileSystem.deleteEntry(uri);
    throw error;
  }
  await adapters.sharing.shareFile(uri, 'application/gpx+xml');
}
