import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { listMedia } from '@/db/mediaRepository';
import { resolveMediaUri } from '@/services/media/mediaFiles';
import { runTask } from '@dev/testing/diaryActions';
import { NATIVE_VIEWS } from '@dev/testing/nativeViews';
import { renderApp } from '@dev/testing/renderApp';
import { createSampleDiary } from '@dev/testing/sampleDiary';
import {
  advanceTime,
  getControl,
  getHeading,
  pressControls,
  sendEvent,
  swipeToPage,
  typeText,
} from '@dev/testing/screenActions';

const SCALE_BAR_LABEL = /^(500 m|[12] km)$/;

let installation;

beforeEach(async () => {
  installation = await createSampleDiary();
});

async function openRun(dependencies = {}) {
  await renderApp(installation, dependencies);
  await pressControls(/^Running, /);
}

describe('the route', () => {
  it('is drawn on the tile map', async () => {
    await openRun();

    expect(screen.getByLabelText('Tile map').props.polylines).toHaveLength(1);
    expect(screen.queryByText(SCALE_BAR_LABEL)).not.toBeOnTheScreen();
  });

  it('falls back to the bare map when tiles do not load', async () => {
    await openRun();

    await sendEvent(screen.getByLabelText('Tile map'), 'tilesUnavailable');

    expect(screen.queryByLabelText('Tile map')).not.toBeOnTheScreen();
    expect(screen.getByText(SCALE_BAR_LABEL)).toBeOnTheScreen();
  });

  it('opens on a bare map with zoom buttons when no tile map can mount', async () => {
    await openRun({ nativeViews: { ...NATIVE_VIEWS, TileMap: null } });

    await pressControls('Open the map full screen');

    expect(getControl('Zoom in')).toBeOnTheScreen();
  });

  it('is exported from the menu, which closes first', async () => {
    await openRun();

    await pressControls('More actions', /^Export route, /);

    expect(installation.adapters.sharing.sharedFiles).toMatchObject([
      { mimeType: 'application/gpx+xml' },
    ]);
  });

  it('starts no timers while its share sheet stays open', async () => {
    installation.adapters.sharing.shareFile = () => new Promise(() => undefined);
    await openRun();
    await pressControls('More actions', /^Export route, /);
    await advanceTime(1000);
    const timeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await advanceTime(1000);

    const timeoutCount = timeoutSpy.mock.calls.length;
    timeoutSpy.mockRestore();
    expect(timeoutCount).toBe(0);
  });
});

describe('an edited note', () => {
  beforeEach(async () => {
    await openRun();
    await pressControls('Add note');
    await typeText('Your note', 'Windy');
  });

  it('shows on the workout after Save', async () => {
    await pressControls('Save');

    expect(getControl('Edit note: Windy')).toBeOnTheScreen();
  });

  it('stays in the editor after Close and "Keep editing"', async () => {
    await pressControls('Close', 'Keep editing');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Windy');
  });

  it('is dropped after Close and Discard', async () => {
    await pressControls('Close', 'Discard');

    expect(getControl('Add note')).toBeOnTheScreen();
  });

  describe('whose write fails', () => {
    const ERROR_MESSAGE = 'That couldn’t be saved. Nothing was changed.';

    beforeEach(async () => {
      installation.adapters.sqlite.failNextStatement();
      await pressControls('Save');
    });

    it('shows and announces a toast', () => {
      expect(screen.getByRole('alert', { name: ERROR_MESSAGE })).toBeOnTheScreen();
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(ERROR_MESSAGE);
    });

    it('can be saved again', async () => {
      await pressControls('Save');

      expect(getControl('Edit note: Windy')).toBeOnTheScreen();
    });
  });
});

describe('a photo whose file is missing', () => {
  beforeEach(async () => {
    const { adapters, diary } = installation;
    const photo = (await runTask(diary, listMedia)).find(({ kind }) => kind === 'photo');
    await adapters.fileSystem.deleteEntry(resolveMediaUri(diary, photo.localUri));
    await openRun();
  });

  it('can be removed from its placeholder', async () => {
    await pressControls('Photo 1 of 2 is missing. Remove', 'Remove');

    expect(getControl('Video 1 of 1')).toBeOnTheScreen();
  });

  it('has a placeholder in the viewer', async () => {
    await pressControls('Video 2 of 2');

    await swipeToPage(0);

    expect(getHeading('This photo is missing')).toBeOnTheScreen();
  });
});

it('pauses a video when the viewer moves to another page', async () => {
  await openRun();
  await pressControls('Video 2 of 2');
  const player = screen.getByLabelText('Video player');

  await swipeToPage(0);

  expect(player).toHaveProp('isActive', false);
});

it('describes the zone chart to a screen reader', async () => {
  await installation.diary.settings.updateSettings({ maxHrOverride: 200 });

  await openRun();

  expect(screen.getByRole('img', { name: /Z3 \w+: 25:00, 100%/ })).toBeOnTheScreen();
});

it('shows a corrected distance', async () => {
  await openRun();
  await pressControls('More actions', /^Correct figures/);

  await typeText('Distance', '6');
  await pressControls('Save');

  expect(screen.getByLabelText('Distance: 6.00 km')).toBeOnTheScreen();
});

describe('a sheet', () => {
  it('moves the screen reader to its title', async () => {
    const moveAccessibilityFocus = jest.fn();
    await openRun({ moveAccessibilityFocus });

    await pressControls('Edit tags');

    expect(moveAccessibilityFocus.mock.calls.map(([view]) => view.props.children)).toEqual([
      'Tags',
    ]);
  });

  it('closes on VoiceOver’s escape gesture', async () => {
    await openRun();
    await pressControls('Edit tags');

    await sendEvent(getHeading('Tags'), 'accessibilityEscape');

    expect(getControl('Edit tags')).toBeOnTheScreen();
  });
});
