import { zipSync } from 'fflate';
import { createSampleFile } from '../../dev/sampleData/recordingFiles/sampleFiles';
import { createWorkoutFixture } from '../../dev/testing/fixtures';
import {
  downloadFrom,
  getControl,
  getWorkoutRows,
  openFixture,
  openTab,
  pickFiles,
  tapButtons,
  tapControl,
} from '../support/actions';
import { createFile } from '../support/files';
import { visitRecap } from './visitRecap';

/** The recap of a single workout, then backup, restore and file import. */
export async function runFileTour(page, inspectScreen) {
  await openFixture(page, { workouts: [createWorkoutFixture()] });
  await getWorkoutRows(page).waitFor();
  await openTab(page, 'Library');
  await visitRecap(page, inspectScreen, 'recap-single');

  await tapControl(page, /^Back up and restore/);
  await inspectScreen('backup');
  const backup = await downloadFrom(page, 'Back up now');
  await pickFiles(page, 'Choose a backup', createFile('notes.txt', 'Not a backup'));
  await page.getByText('Nothing was changed').waitFor();
  await inspectScreen('backup-refused');
  await pickFiles(page, 'Choose a backup', await backup.path());
  await getControl(page, 'Restore').waitFor();
  await inspectScreen('backup-restore-sheet');
  await tapControl(page, 'Restore');
  await openTab(page, 'Library');
  await tapControl(page, /^Back up and restore/);
  await inspectScreen('backup-undo');

  await tapButtons(page, 'Back', /^Import files/);
  await inspectScreen('file-import');
  const gpx = createSampleFile('gpx', 600);
  await pickFiles(page, 'Choose files', [
    createFile('Morning_Run.gpx', gpx),
    createFile('Morning_Run.fit', createSampleFile('fit', 600)),
    createFile('Battery died.gpx', gpx.slice(0, gpx.length / 3)),
    createFile('Race entry.pdf', '%PDF-1.7'),
  ]);
  await page.getByText('Import finished').waitFor();
  await inspectScreen('file-import-summary');

  const entries = Array.from({ length: 3000 }, (_, index) => [`${index}.gpx`, gpx.slice(0, 2000)]);
  await pickFiles(
    page,
    'Choose more files',
    createFile('export.zip', zipSync(Object.fromEntries(entries))),
  );
  await page.getByText(/of 3,000 files/).waitFor();
  await inspectScreen('file-import-progress', { isChanging: true });
  await tapControl(page, 'Cancel');
  await page.getByText('Import stopped').waitFor();
}
