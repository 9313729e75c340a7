import { RECAP_PAGES } from '@/screens/recap/recapPages';
import { addHeartRate, addRoute, createWorkoutFixture } from '@dev/testing/fixtures';
import { parseFixtureWorkout } from '@dev/scenarios/fixture';
import { renderApp } from '@dev/testing/renderApp';
import { createOnboardedDiary, createSampleDiary } from '@dev/testing/sampleDiary';
import {
  getHeading,
  listScreenTexts,
  pressControls,
  swipeToPage,
} from '@dev/testing/screenActions';

const RUN = /^Running, /;
const VENUE = ['Venues', /^Track, /];
const SETTINGS = ['Library', 'Settings'];
const RECAP = ['Library', /^Recap: /];
const STREAK = ['Library', /^Streak, /];
const TAGS = ['Library', /^Tags, /];
const MEDIA_ARCHIVE = ['Library', /^Photos and videos, /];

describe('screens, sheets and dialogs', () => {
  it.each([
    ['Timeline', []],
    ['Add to your diary', ['Add']],
    ['Activity', ['Activity: All activities']],
    ['Tag 3 workouts', ['Add', /^Tag several workouts/, 'Select all', 'Tag']],
    ['Add a workout', ['Add', /^Add a workout/, /^Date: /]],
    ['Activity', ['Add', /^Add a workout/, 'Activity: Running']],
    ['Import files', ['Add', /^Import files/]],
    ['Calendar', ['Calendar']],
    ['Go to', ['Calendar', 'October 2026']],
    ['Splits', [RUN]],
    ['Route', [RUN, 'Open the map full screen']],
    ['New tag', [RUN, 'Edit tags', 'New tag']],
    ['Note', [RUN, 'Add note']],
    ['New venue', [RUN, 'Edit venue: Track', 'New venue']],
    ['Correct figures', [RUN, 'More actions', /^Correct figures/]],
    ['Delete this run?', [RUN, 'More actions', 'Delete workout']],
    ['Remove this photo?', [RUN, 'Photo 1 of 2', 'Remove photo']],
    ['Add card', ['Dashboard', 'Add a card']],
    ['Metric', ['Dashboard', 'Metric: Distance']],
    ['Filter', ['Dashboard', 'Totals options', 'Filter']],
    ['Use the start of', [...VENUE, 'Edit venue', 'A workout’s start']],
    ['New pause', [...VENUE, 'Add pause', /^From: /]],
    ['Delete this check-in?', [...VENUE, /Automatic/, 'Delete']],
    ['Delete Track?', [...VENUE, 'Delete this venue']],
    ['Year', [...RECAP, 'Year: 2026']],
    ['Target met', [...STREAK, 'This week: met']],
    ['Delete “Intervals”?', [...TAGS, 'Edit Intervals', 'Delete']],
    ['Fastest runs', ['Library', /^Records, /]],
    ['1 of 2', [...MEDIA_ARCHIVE, /^Photo of Running/]],
    ['Back up', ['Library', /^Back up and restore, /]],
    ['Training', [...SETTINGS, /^Streak target, /, 'More workouts']],
    ['Privacy', [...SETTINGS, /^Privacy, /]],
    ['Re-import', [...SETTINGS, /^Re-import, /]],
    ['Delete all app data?', [...SETTINGS, 'Delete all app data']],
  ])('renders "%s"', async (heading, controlNames) => {
    await renderApp(await createSampleDiary());

    await pressControls(...controlNames);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('an empty diary', () => {
  it.each([
    ['No workouts yet', []],
    ['Zone history', ['Dashboard']],
    ['No venues yet', ['Venues']],
    ['No tags yet', TAGS],
    ['No records yet', ['Library', /^Records, /]],
    ['No photos or videos yet', MEDIA_ARCHIVE],
    ['Nothing recorded this year', RECAP],
    ['No workouts in this week', [...STREAK, 'This week: in progress']],
  ])('renders "%s"', async (heading, controlNames) => {
    await renderApp(await createOnboardedDiary());

    await pressControls(...controlNames);

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('invalid health data', () => {
  const FIGURE_TOUR = [
    [/^(Running|Other), /, 'More actions', /^Correct figures/, 'Close', 'Back'],
    ['Calendar', 'Back'],
    ['Dashboard', 'Metric: Distance', 'Pace'],
    ['Library', /^Records, /, 'Back', 'Settings', 'Back'],
    [/^Recap: /],
  ].flat();
  const record = parseFixtureWorkout(addHeartRate(addRoute(createWorkoutFixture()), 150));
  const { start } = record.workout;

  it.each([
    [
      'NaN',
      { durationSec: NaN, distanceM: NaN, energyKcal: NaN, avgHr: NaN },
      { altM: NaN, bpm: NaN },
    ],
    ['zero', { durationSec: 0, distanceM: 0, end: start }, { time: start, lat: 52, bpm: 0 }],
    ['negative', { durationSec: -5, distanceM: -1, end: start - 1000 }, { lat: -200, bpm: -1 }],
    ['huge', { durationSec: 1e12, distanceM: Infinity, maxHr: 1e6 }, { altM: 1e30, bpm: 1e6 }],
  ])(
    'shows no NaN, null or undefined for %s values',
    async (_name, workoutChanges, pointChanges) => {
      const installation = await createOnboardedDiary();
      const changePoints = (points) => points.map((point) => ({ ...point, ...pointChanges }));
      installation.adapters.healthStore.saveRecord({
        workout: { ...record.workout, ...workoutChanges },
        getRoute: () => changePoints(record.getRoute()),
        getHeartRateSamples: () => changePoints(record.getHeartRateSamples()),
      });
      await renderApp(installation);
      const texts = listScreenTexts();

      for (const controlName of FIGURE_TOUR) {
        await pressControls(controlName);
        texts.push(...listScreenTexts());
      }
      for (const pageIndex of RECAP_PAGES.keys()) {
        await swipeToPage(pageIndex);
        texts.push(...listScreenTexts());
      }

      expect(texts).toEqual(expect.arrayContaining(RECAP_PAGES.map(({ title }) => title)));
      expect(texts.filter((text) => /NaN|null|undefined|Infinity|couldn’t/.test(text))).toEqual([]);
    },
  );
});
