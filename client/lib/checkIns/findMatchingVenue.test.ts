import { moveNorth, ORIGIN } from '@dev/testing/fixtures';

import { calculateDistanceM } from '../geo';
import { findMatchingVenue } from './findMatchingVenue';
import { ALL_WEEKDAYS } from './windows';

const MONDAY_EVENING = Date.parse('2026-10-05T19:00:00+02:00');
const INDOOR_WORKOUT = {
  start: MONDAY_EVENING,
  utcOffsetSec: 7200,
  startLat: null,
  startLon: null,
};
const ROUTED_WORKOUT = { ...INDOOR_WORKOUT, startLat: ORIGIN.lat, startLon: ORIGIN.lon };
const INELIGIBLE_SETTINGS = [
  ['has auto check-in off', { autoCheckIn: false }],
  ['is paused', { pauses: [{ days: [0], start: '18:00', end: '20:00' }] }],
  ['is scheduled on other days', { scheduleDays: [1, 2] }],
  ['is scheduled at other times', { scheduleStart: '06:00', scheduleEnd: '19:00' }],
];

function createVenue(id, distanceM, overrides = {}) {
  return {
    id,
    ...moveNorth(ORIGIN, distanceM),
    radiusM: 100,
    autoCheckIn: true,
    scheduleDays: ALL_WEEKDAYS,
    scheduleStart: '00:00',
    scheduleEnd: '00:00',
    pauses: [],
    ...overrides,
  };
}

function createEvent(type, offsetMinutes, overrides = {}) {
  return {
    venueId: 'gym',
    type,
    time: MONDAY_EVENING + offsetMinutes * 60_000,
    position: null,
    ...overrides,
  };
}

describe('with a route', () => {
  it.each([
    ['exactly at', 0, 'gym'],
    ['just outside', -0.01, undefined],
  ])('applies an inclusive radius to a start %s it', (_, marginM, expectedId) => {
    const venue = createVenue('gym', 100);
    venue.radiusM = calculateDistanceM(venue, ORIGIN) + marginM;

    expect(findMatchingVenue(ROUTED_WORKOUT, [venue], [])?.id).toBe(expectedId);
  });

  it('takes the nearest venue', () => {
    expect(
      findMatchingVenue(ROUTED_WORKOUT, [createVenue('pool', 80), createVenue('gym', 40)], []).id,
    ).toBe('gym');
  });

  it.each(INELIGIBLE_SETTINGS)('takes the second nearest when the nearest %s', (_, settings) => {
    const venues = [createVenue('gym', 40, settings), createVenue('pool', 80)];

    expect(findMatchingVenue(ROUTED_WORKOUT, venues, []).id).toBe('pool');
  });

  it('ignores geofence events', () => {
    expect(
      findMatchingVenue(ROUTED_WORKOUT, [createVenue('gym', 400)], [createEvent('enter', -5)]),
    ).toBeNull();
  });
});

describe('without a route', () => {
  const venues = [createVenue('gym', 0), createVenue('pool', 80)];

  it.each(INELIGIBLE_SETTINGS)('ignores an entered venue that %s', (_, settings) => {
    expect(
      findMatchingVenue(
        INDOOR_WORKOUT,
        [createVenue('gym', 0, settings)],
        [createEvent('enter', -5)],
      ),
    ).toBeNull();
  });

  it('takes the entered venue nearest to the latest logged position', () => {
    const events = [
      createEvent('enter', -9),
      createEvent('enter', -5, { venueId: 'pool', position: ORIGIN }),
    ];

    expect(findMatchingVenue(INDOOR_WORKOUT, venues, events).id).toBe('gym');
  });

  it('takes the venue entered last when no position was logged', () => {
    const events = [createEvent('enter', -9), createEvent('enter', -5, { venueId: 'pool' })];

    expect(findMatchingVenue(INDOOR_WORKOUT, venues, events).id).toBe('pool');
  });
});
