// Runs random command sequences against the real services and against a plain model of the rules.
import * as fc from 'fast-check';

import { getTotals } from '@/db/statisticsRepository';
import { getWorkout, updateNote } from '@/db/workoutRepository';
import { sumWorkouts } from '@/lib/statistics/totals';
import { loadRecap } from '@/services/statistics/loadRecap';
import { deleteWorkout } from '@/services/workouts/deleteWorkout';

import { createBackupDocument, restoreBackup } from '../testing/backups';
import { addCheckInAt, addTag, addVenue, reimportWorkouts, runTask } from '../testing/diaryActions';
import { createWorkoutFixture } from '../testing/fixtures';
import { createTestDiary, importFixtures, listWorkouts, saveFixtures } from '../testing/testDiary';

// Each date has at most one real workout, which any of the sources may record.
const DATES = ['2026-09-08', '2026-09-02', '2026-09-01'];
const SOURCE_NAMES = ['Watch', 'Strava'];

/** `days[date].workout` is null while the diary lists none on that date. */
function createModel() {
  const createDay = () => ({ workout: null, isDeleted: false, hasCheckIn: false });
  return { days: Object.fromEntries(DATES.map((date) => [date, createDay()])), backup: null };
}

function applyImport(model, { adapters }) {
  for (const { workout } of adapters.healthStore.listRecords()) {
    const day = model.days[workout.healthUuid.slice(0, 10)];
    if (!day.isDeleted) day.workout ??= { tagIds: [], note: '' };
  }
}

function removeRecord(_model, { adapters }, { date, sourceName }) {
  for (const { workout } of adapters.healthStore.listRecords()) {
    if (workout.healthUuid.startsWith(`${date}-${sourceName}`))
      adapters.healthStore.deleteRecord(workout.healthUuid);
  }
}

/** Adds a record, or rewrites the source's existing one under a new id. */
function writeRecord(model, app, step) {
  const { date, sourceName, stepIndex } = step;
  removeRecord(model, app, step);
  saveFixtures(
    app.adapters,
    createWorkoutFixture({
      healthUuid: `${date}-${sourceName}-${stepIndex}`,
      sourceName,
      start: `${date}T07:00:00Z`,
    }),
  );
}

async function importWorkouts(model, app) {
  await importFixtures(app.diary);
  applyImport(model, app);
}

const COMMANDS = {
  writeRecord,
  removeRecord,
  importWorkouts,
  async writeAndImportRecord(model, app, step) {
    writeRecord(model, app, step);
    await importWorkouts(model, app);
  },
  async reimportWorkouts(model, app, { restoresDeleted }) {
    await reimportWorkouts(app.diary, { restoresDeleted });
    for (const day of Object.values(model.days)) day.isDeleted &&= !restoresDeleted;
    applyImport(model, app);
  },
  async annotateWorkout(model, { diary }, { date, workoutId, stepIndex }) {
    if (!workoutId) return;
    const { workout } = model.days[date];
    workout.tagIds.push(await addTag(diary, `Tag ${stepIndex}`, [workoutId]));
    workout.note = `Note ${stepIndex}`;
    await runTask(diary, updateNote, workoutId, workout.note);
  },
  async addCheckIn(model, { diary, venueId }, { date }) {
    await addCheckInAt(diary, venueId, `${date}T06:50:00Z`);
    model.days[date].hasCheckIn = true;
  },
  async deleteWorkout(model, { diary }, { date, workoutId }) {
    if (!workoutId) return;
    await deleteWorkout(diary, workoutId);
    Object.assign(model.days[date], { workout: null, isDeleted: true });
  },
  async createBackup(model, { diary }) {
    model.backup = {
      document: await createBackupDocument(diary),
      days: structuredClone(model.days),
    };
  },
  async restoreBackup(model, app) {
    if (!model.backup) return;
    app.diary = await restoreBackup(app.diaryManager, model.backup.document);
    model.days = structuredClone(model.backup.days);
  },
};

async function assertAgreement(model, diary) {
  const workouts = await listWorkouts(diary);
  const actualRows = [];
  for (const { id, localDate, tagIds, venueName } of workouts) {
    actualRows.push([
      localDate,
      new Set(tagIds),
      (await runTask(diary, getWorkout, id)).note,
      venueName,
    ]);
  }
  const expectedRows = Object.entries(model.days)
    .filter(([, { workout }]) => workout)
    .map(([date, { workout, hasCheckIn }]) => [
      date,
      new Set(workout.tagIds),
      workout.note,
      hasCheckIn ? 'Gym' : null,
    ]);
  expect(actualRows).toEqual(expectedRows);

  const recap = await runTask(diary, loadRecap, 2026, { today: '2026-10-08', streakTarget: 1 });
  expect(recap?.totals ?? sumWorkouts([])).toEqual(sumWorkouts(workouts));
  expect(await runTask(diary, getTotals, {})).toEqual(sumWorkouts(workouts));
}

it('finds no duplicate, loses no annotation and keeps every total in agreement', async () => {
  const stepArbitrary = fc.record({
    commandName: fc.constantFrom(...Object.keys(COMMANDS)),
    date: fc.constantFrom(...DATES),
    sourceName: fc.constantFrom(...SOURCE_NAMES),
    restoresDeleted: fc.boolean(),
  });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const model = createModel();
      const app = await createTestDiary();
      app.venueId = await addVenue(app.diary, 'Gym');
      app.adapters.healthStore.pageSize = 2;

      for (const [stepIndex, step] of steps.entries()) {
        const workoutId = (await listWorkouts(app.diary)).find(
          ({ localDate }) => localDate === step.date,
        )?.id;
        await COMMANDS[step.commandName](model, app, { ...step, stepIndex, workoutId });
        await assertAgreement(model, app.diary);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 12 });
});
