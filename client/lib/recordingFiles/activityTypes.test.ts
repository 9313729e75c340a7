import { ACTIVITY_TYPES } from '@/types/activity';
import { inferActivityType, parseActivityType } from './activityTypes';

describe('parseActivityType', () => {
  it.each([
    ['Biking', 'cycling'],
    ['trail_running', 'running'],
    ['VirtualRide', 'cycling'],
    ['1', 'cycling'],
    ['9', 'running'],
    ['wheelchair_push_walk', 'wheelchair'],
    ['water_skiing', 'other'],
    ['motorcycling', null],
    ['unknown', null],
  ])('maps %s to %s', (sourceType, expected) => {
    expect(parseActivityType(sourceType)).toBe(expected);
  });

  it('maps each of the app’s own types to itself', () => {
    expect(ACTIVITY_TYPES.map((type) => parseActivityType(type) ?? 'other')).toEqual(
      ACTIVITY_TYPES,
    );
  });
});

describe('inferActivityType', () => {
  it.each([
    ['Morning Run', 'running'],
    ['App-Cycling-2026-07-01', 'cycling'],
    ['Bull Run hike', null],
    ['Brunswick', null],
    ['Golf Road loop', null],
  ])('maps "%s" to %s', (trackName, expected) => {
    expect(inferActivityType(trackName)).toBe(expected);
  });
});
