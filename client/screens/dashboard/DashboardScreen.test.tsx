import { screen } from '@testing-library/react-native';
import { InteractionManager } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Line } from 'victory-native';
import { renderApp } from '@dev/testing/renderApp';
import { createSampleDiary } from '@dev/testing/sampleDiary';
import { getHeading, pressControls, sendEvent } from '@dev/testing/screenActions';

let sqlite;

function listCardTitles() {
  const [, ...cardHeadings] = screen.getAllByRole('heading');
  return cardHeadings.map(({ props }) => props.children);
}

// The list reads the deprecated InteractionManager when its data changes. React Native warns on
// the first read only, so this consumes that warning and leaves every other one fatal.
beforeAll(() => {
  const warningLog = jest.spyOn(console, 'warn').mockImplementation();
  expect(InteractionManager.runAfterInteractions).toBeDefined();
  warningLog.mockRestore();
});

beforeEach(async () => {
  const installation = await createSampleDiary();
  sqlite = installation.adapters.sqlite;
  await renderApp(installation);
  await pressControls('Dashboard');
});

it('draws a point for each week with a distance and a gap for the others', () => {
  const [completeLine] = screen.UNSAFE_getAllByType(Line);

  const isDrawn = completeLine.props.points.map(({ y }) => Number.isFinite(y));

  expect(isDrawn).toEqual([...Array(10).fill(false), true]);
});

it('stops scrolling when a long press lifts a card', async () => {
  await sendEvent(getHeading('Totals'), 'longPress');

  const list = screen.UNSAFE_getByType(DraggableFlatList);
  expect(list.findByType('RCTScrollView')).toHaveProp('scrollEnabled', false);
});

it('keeps the order in which a drag ends', async () => {
  const expectedTitles = listCardTitles().toReversed();
  const list = screen.UNSAFE_getByType(DraggableFlatList);

  await sendEvent(list, 'dragEnd', { data: list.props.data.toReversed() });

  expect(listCardTitles()).toEqual(expectedTitles);
});

it('moves a card down from its menu', async () => {
  const [first, second, ...others] = listCardTitles();

  await pressControls(`${first} options`, 'Move down');

  expect(listCardTitles()).toEqual([second, first, ...others]);
});

it('restores the order when its write fails', async () => {
  const expectedTitles = listCardTitles();
  sqlite.failNextStatement();

  await pressControls('Totals options', 'Move up');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(listCardTitles()).toEqual(expectedTitles);
});

it('shows a hidden card again at the end', async () => {
  await pressControls('Streak options', 'Hide');

  await pressControls('Add a card', /^Show Streak/);

  expect(listCardTitles().at(-1)).toBe('Streak');
});
