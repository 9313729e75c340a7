import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { addRoute, addSeconds, createWorkoutFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { createOnboardedDiary, createSampleDiary } from '@dev/testing/sampleDiary';
import {
  advanceTime,
  getControl,
  getHeading,
  listWorkoutRows,
  pressControls,
  pullToRefresh,
  sendEvent,
  typeText,
} from '@dev/testing/screenActions';
import { saveFixtures } from '@dev/testing/testDiary';

describe('pull to refresh', () => {
  it('changes nothing when it is repeated', async () => {
    await renderApp(await createSampleDiary());

    await pullToRefresh();
    await pullToRefresh();

    expect(listWorkoutRows()).toHaveLength(3);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  it('imports into an empty Timeline', async () => {
    const installation = await createOnboardedDiary();
    await renderApp(installation);
    saveFixtures(installation.adapters, createWorkoutFixture());

    await pullToRefresh();

    expect(listWorkoutRows()).toHaveLength(1);
  });

  it('keeps the rows and offers Retry when the import fails', async () => {
    const installation = await createSampleDiary();
    await renderApp(installation);
    installation.adapters.healthStore.failNextList();

    await pullToRefresh();

    expect(listWorkoutRows()).toHaveLength(3);
    expect(getControl('Retry')).toBeOnTheScreen();
  });
});

it('shows a no-match state for a search without results', async () => {
  await renderApp(await createSampleDiary());
  await pressControls('Search');

  await typeText('Search workouts', 'marathon');

  expect(getHeading('No matching workouts')).toBeOnTheScreen();
});

it('selects a row on a long press', async () => {
  await renderApp(await createSampleDiary());

  await sendEvent(getControl(/^Cycling, /), 'longPress');

  expect(getControl(/^Cycling, /)).toBeChecked();
});

it('renders one row again after its tags are edited', async () => {
  // React keeps the props object of a memoized component for as long as it skips its render.
  const listRowProps = () => screen.UNSAFE_getAllByType(WorkoutRow.type).map(({ props }) => props);
  await renderApp(await createSampleDiary());
  const initialProps = listRowProps();

  await pressControls(/^Cycling, /, 'Add tags', 'Intervals', 'Done', 'Back');

  const changedProps = listRowProps().filter((props) => !initialProps.includes(props));
  expect(changedProps.map(({ workout }) => workout.activityType)).toEqual(['cycling']);
});

describe('a running import', () => {
  const WORKOUT_COUNT = 40;
  const DETAIL_LATENCY_MS = 100;
  let statements;

  beforeEach(async () => {
    const installation = await createOnboardedDiary();
    const { adapters } = installation;
    await renderApp(installation);
    for (let index = 0; index < WORKOUT_COUNT; index++) {
      const start = addSeconds('2026-08-01T12:00:00Z', index * 86_400);
      saveFixtures(adapters, addRoute(createWorkoutFixture({ start })));
    }
    jest.spyOn(adapters.healthStore, 'getRoute').mockImplementation(async (id) => {
      await new Promise((resolve) => setTimeout(resolve, DETAIL_LATENCY_MS));
      return adapters.healthStore.requestRoute(id);
    });
    statements = [];
    adapters.sqlite.beforeStatement = (sql) => statements.push(sql);
    await pullToRefresh();
  });

  const finishImport = () => advanceTime(WORKOUT_COUNT * DETAIL_LATENCY_MS);
  afterEach(finishImport);

  it('shows the rows and its progress', () => {
    expect(listWorkoutRows()).not.toHaveLength(0);
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
  });

  it('reloads at intervals and not for each workout', async () => {
    await finishImport();

    // Each reload of the Timeline reads the tags once, and the import never does.
    const reloadCount = statements.filter((sql) => /^select [^(]* from "tags"/.test(sql)).length;
    expect(reloadCount).toBeGreaterThanOrEqual(2);
    expect(reloadCount).toBeLessThanOrEqual(4);
  });
});
