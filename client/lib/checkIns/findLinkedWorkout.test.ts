import { findLinkedWorkout } from './findLinkedWorkout';

function parseTime(time) {
  return Date.parse(`2026-10-06T${time}Z`);
}

const WORKOUTS = [
  { id: 'afternoon', start: parseTime('14:00'), end: parseTime('16:00') },
  { id: 'evening', start: parseTime('18:00'), end: parseTime('19:00') },
];

it.each([
  ['11:59:59', undefined],
  ['12:00:00', 'afternoon'],
  ['16:59:59', 'afternoon'],
  ['17:00:00', 'evening'],
  ['18:30:00', 'evening'],
  ['21:00:00', 'evening'],
  ['21:00:01', undefined],
])('links a check-in at %s to the workout %p', (time, expectedId) => {
  expect(findLinkedWorkout(parseTime(time), WORKOUTS)?.id).toBe(expectedId);
});
