import { defineTask } from 'expo-task-manager';
import nativeModule, { NATIVE_LOCATION } from '@dev/testing/native/expoLocation';
import { defineGeofenceTask } from './geofenceTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location/build/ExpoLocation', () =>
  jest.requireActual('@dev/testing/native/expoLocation'),
);

async function runTask(body) {
  const transitions = [];
  defineGeofenceTask(async (transition) => transitions.push(transition));
  await defineTask.mock.lastCall[1](body);
  return transitions;
}

function createTaskBody({ eventType, state }) {
  const region = { identifier: 'gym', latitude: 52.5, longitude: 13.4, radius: 100, state };
  return { data: { eventType, region }, error: null };
}

beforeEach(() => {
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(NATIVE_LOCATION);
});

it('reports an enter event with the recent position', async () => {
  const transitions = await runTask(createTaskBody({ eventType: 1, state: 1 }));

  expect(transitions).toEqual([
    { venueId: 'gym', type: 'enter', position: { lat: 52.5, lon: 13.4 } },
  ]);
});

it('reports an enter event when the position lookup fails', async () => {
  nativeModule.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

  const transitions = await runTask(createTaskBody({ eventType: 1, state: 1 }));

  expect(transitions).toEqual([{ venueId: 'gym', type: 'enter', position: null }]);
});

it('reports an exit event without a position', async () => {
  const transitions = await runTask(createTaskBody({ eventType: 2, state: 2 }));

  expect(transitions).toEqual([{ venueId: 'gym', type: 'exit', position: null }]);
});

it('skips an event whose region state is unknown', async () => {
  expect(await runTask(createTaskBody({ eventType: 2, state: 0 }))).toEqual([]);
});

it('fails the task on a native error', async () => {
  const error = { code: 1000, message: 'Geofencing not available.' };

  await expect(runTask({ data: null, error })).rejects.toThrow('Geofencing not available.');
});
