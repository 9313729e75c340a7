import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/App';
import { NATIVE_VIEWS } from './nativeViews';

const FRAME_DURATION_MS = 20;
const MAX_FRAME_COUNT = 500;
/** The frame that every view reports, because Jest has no layout engine. */
export const LAYOUT = { x: 0, y: 0, width: 320, height: 480 };

const measuredViews = new WeakSet();
let commitCount = 0;

afterEach(() => void jest.useRealTimers());

function fireLayoutEvents() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT }, persist: () => undefined });
  }
}

/** Advances the fake clock and lays out new views, until a frame passes without a React commit. */
export async function waitUntilIdle() {
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const previousCount = commitCount;
    await act(async () => {
      fireLayoutEvents();
      await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
    });
    if (commitCount === previousCount) return;
  }
  throw new Error(`The app is still rendering after ${MAX_FRAME_COUNT} frames`);
}

/** Renders the whole app for an installation from `testDiary`. It switches to fake timers. */
export async function renderApp({ diaryManager }, dependencies = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  render(
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      <App diaryManager={diaryManager} nativeViews={NATIVE_VIEWS} {...dependencies} />
    </Profiler>,
  );
  await waitUntilIdle();
}
