// Each driver writes the same workout fixture to its store in that store's native form.
import { FakeHealthStore } from '@dev/standIns/FakeHealthStore';
import { createHealthConnectStore } from '@/platform/health/healthConnect/healthConnectStore';
import { createHealthKitStore } from '@/platform/health/healthKit/healthKitStore';
import * as android from './healthConnect';
import * as ios from './healthKit';

export const START = Date.parse('2026-07-01T06:00:00Z');
export const END = START + 1_500_000;
export const DAY_MS = 86_400_000;

export const healthKitDriver = {
  name: 'HealthKit',
  reset: ios.resetHealthKit,
  createStore: createHealthKitStore,
  deleteWorkout: ios.deleteWorkout,
  saveWorkout({ id, start, end, distanceM, energyKcal, route, heartRateSamples = [] }) {
    ios.saveWorkout({
      uuid: id,
      start,
      end,
      totalDistance: distanceM && { unit: 'meters', quantity: distanceM },
      totalEnergyBurned: energyKcal && { unit: 'kcal', quantity: energyKcal },
      routes: route && [{ locations: route.map(ios.createLocation) }],
    });
    for (const { time, bpm } of heartRateSamples) {
      ios.saveHeartRateSample({ start: time, bpm, workoutUuid: id });
    }
  },
  disableStore() {
    ios.healthKit.queryError = new Error(
      'Error Domain=com.apple.healthkit Code=1 "Health data is unavailable on this device"',
    );
  },
};

export const healthConnectDriver = {
  name: 'Health Connect',
  reset: android.resetHealthConnect,
  createStore(getCurrentTime = () => END + DAY_MS) {
    const values = new Map();
    const keyValueStore = {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
    };
    return createHealthConnectStore({ keyValueStore, getCurrentTime });
  },
  deleteWorkout: android.deleteSession,
  saveWorkout({ id, start, end, distanceM, energyKcal, route, heartRateSamples = [] }) {
    const exerciseRoute = {
      type: route ? 'DATA' : 'NO_DATA',
      route: route?.map(android.createLocation) ?? [],
    };
    const samples = heartRateSamples.map(({ time, bpm }) => ({
      time: android.formatInstant(time),
      beatsPerMinute: bpm,
    }));
    android.saveSession({ id, start, end, exerciseRoute });
    android.saveRecord('HeartRate', { start, end, samples });
    if (distanceM)
      android.saveRecord('Distance', { start, end, distance: { inMeters: distanceM } });
    if (energyKcal)
      android.saveRecord('ActiveCaloriesBurned', {
        start,
        end,
        energy: { inKilocalories: energyKcal },
      });
  },
  disableStore() {
    android.healthConnect.sdkStatus = 2;
  },
};

let fakeStore;

export const fakeDriver = {
  name: 'FakeHealthStore',
  reset() {
    fakeStore = new FakeHealthStore();
  },
  createStore: () => fakeStore,
  deleteWorkout: (id) => fakeStore.deleteRecord(id),
  saveWorkout({ id, route = [], heartRateSamples = [], ...measurements }) {
    const durationSec = (measurements.end - measurements.start) / 1000;
    fakeStore.saveRecord({
      workout: { healthUuid: id, activityType: 'running', durationSec, ...measurements },
      getRoute: () => route,
      getHeartRateSamples: () => heartRateSamples,
    });
  },
  disableStore() {
    fakeStore.errorCode = 'unavailable';
  },
};
