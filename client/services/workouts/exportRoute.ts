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
  const uri = `${await createTemporaryDirectory(adapters.fileSystem)}/${fileName}`;
  await adapters.fileSystem.writeFile(uri, gpx);
  await adapters.sharing.shareFile(uri, 'application/gpx+xml');
}
