// What a user or the system does to the app of `renderApp`. Each action waits for its effects.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, RefreshControl, ScrollView } from 'react-native';
import { LAYOUT, waitUntilIdle } from './renderApp';

/** FlatList's default `updateCellsBatchingPeriod`, after which it mounts the cells in view. */
const LIST_BATCHING_PERIOD_MS = 50;

export async function runAction(action) {
  await act(async () => void action());
  await waitUntilIdle();
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilIdle();
}

export function sendEvent(element, eventName, ...args) {
  return runAction(() => fireEvent(element, eventName, ...args));
}

export function getControl(name) {
  return screen.getByRole(/^(button|checkbox|radio|tab)$/, { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** Presses the controls with these accessible names, one after another. */
export async function pressControls(...names) {
  for (const name of names) await sendEvent(getControl(name), 'press');
}

export function typeText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export async function swipeToPage(pageIndex) {
  const pager = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.pagingEnabled);
  const scrollView = pager.findByType(ScrollView);
  const contentSize = { ...LAYOUT, width: pager.props.data.length * LAYOUT.width };
  const contentOffset = { x: pageIndex * LAYOUT.width, y: 0 };
  await sendEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  await sendEvent(scrollView, 'scroll', {
    timeStamp: Date.now(),
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: LAYOUT, zoomScale: 1 },
  });
  await advanceTime(LIST_BATCHING_PERIOD_MS);
}

export function pullToRefresh() {
  return sendEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

export function pressBackButton() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function emitAppState(state) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

export async function returnToForeground() {
  await runAction(() => emitAppState('background'));
  await runAction(() => emitAppState('active'));
}

export function listWorkoutRows() {
  return screen.queryAllByRole('button', { name: /^(Running|Cycling|Gym|Other), / });
}

/** Every mounted text, accessibility label and input value. */
export function listScreenTexts() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      props['aria-label'] ?? props.accessibilityLabel,
      props.value,
    ])
    .filter((value) => typeof value === 'string');
}
