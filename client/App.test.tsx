import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Switch } from 'react-native';
import { renderApp } from '@dev/testing/renderApp';
import { createWorkoutFixture } from '@dev/testing/fixtures';
import { createOnboardedDiary, createSampleDiary } from '@dev/testing/sampleDiary';
import {
  emitAppState,
  getControl,
  getHeading,
  listWorkoutRows,
  pressControls,
  returnToForeground,
  runAction,
  typeText,
} from '@dev/testing/screenActions';
import { createTestInstallation, saveFixtures, TEST_TIME } from '@dev/testing/testDiary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => void jest.mocked(hideSplashScreen).mockClear());

describe('the first launch', () => {
  it('leads through onboarding to the imported workouts', async () => {
    const installation = createTestInstallation();
    installation.adapters.healthStore.access = 'notRequested';
    saveFixtures(installation.adapters, createWorkoutFixture());
    await renderApp(installation);

    await pressControls('Allow health access', 'Continue', 'Open my diary');

    expect(listWorkoutRows()).toHaveLength(1);
  });

  it('stays on its step and shows an error for birth year 3000', async () => {
    await renderApp(createTestInstallation());
    await pressControls('Not now');

    await typeText('Birth year', '3000');
    await pressControls('Continue');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('3000');
  });

  it('hides the splash screen', async () => {
    await renderApp(createTestInstallation());

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a database that does not open', () => {
  beforeEach(async () => {
    const installation = await createSampleDiary();
    await installation.diaryManager.closeDiary();
    installation.adapters.sqlite.failNextStatement(/./);
    await renderApp(installation);
  });

  it('shows an error', () => {
    expect(getHeading('Your diary couldn’t be opened')).toBeOnTheScreen();
  });

  it('shows the stored annotations after Retry', async () => {
    await pressControls('Retry');

    expect(getControl(/^Running, .*Intervals/)).toBeOnTheScreen();
  });
});

describe('an error in the first render', () => {
  let clock;

  beforeEach(async () => {
    const installation = await createSampleDiary();
    clock = jest.spyOn(installation.adapters, 'getCurrentTime').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    await renderApp(installation);
    errorLog.mockRestore();
  });

  it('shows the error boundary instead of the splash screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('shows the diary after Retry', async () => {
    clock.mockReturnValue(TEST_TIME);

    await pressControls('Retry');

    expect(listWorkoutRows()).toHaveLength(3);
  });
});

describe('a launch in the background', () => {
  afterEach(() => runAction(() => emitAppState('active')));

  it('leaves the import to the background task', async () => {
    const installation = await createOnboardedDiary();
    saveFixtures(installation.adapters, createWorkoutFixture());
    AppState.currentState = 'background';

    await renderApp(installation);

    expect(getHeading('No workouts yet')).toBeOnTheScreen();
  });
});

describe('a return to the foreground', () => {
  let adapters;

  beforeEach(async () => {
    const installation = await createSampleDiary();
    adapters = installation.adapters;
    await renderApp(installation);
  });

  it('imports new workouts', async () => {
    saveFixtures(adapters, createWorkoutFixture({ start: '2026-10-07T07:00:00+02:00' }));

    await returnToForeground();

    expect(listWorkoutRows()).toHaveLength(4);
  });

  it('disables auto check-in after location access is revoked', async () => {
    await pressControls('Venues', /^Track, /);
    adapters.location.access = 'denied';

    await returnToForeground();

    expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
    expect(screen.getByText('Location is off for Laurel')).toBeOnTheScreen();
  });

  it('stops monitoring venues after location access is revoked', async () => {
    expect(adapters.location.geofences).toHaveLength(1);
    adapters.location.access = 'denied';

    await returnToForeground();

    expect(adapters.location.geofences).toEqual([]);
  });

  it('moves the dashboard into a new week', async () => {
    await pressControls('Dashboard');
    adapters.clock.currentTime = Date.parse('2026-10-13T12:00:00+02:00');

    await returnToForeground();

    expect(getControl(/^Current streak: 2 weeks\. In progress/)).toBeOnTheScreen();
  });
});
