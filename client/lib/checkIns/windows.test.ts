import { isWithinWindow } from './windows';

const DATES = {
  Monday: '2026-10-05',
  Tuesday: '2026-10-06',
  Friday: '2026-10-09',
  Saturday: '2026-10-10',
  Sunday: '2026-10-11',
};
const WEEKDAYS = { Monday: 0, Friday: 4, Sunday: 6 };

it.each([
  ['Monday', '18:00', '20:00', 'Monday', '17:59:59', false],
  ['Monday', '18:00', '20:00', 'Monday', '18:00:00', true],
  ['Monday', '18:00', '20:00', 'Monday', '19:59:59', true],
  ['Monday', '18:00', '20:00', 'Monday', '20:00:00', false],
  ['Monday', '18:00', '20:00', 'Tuesday', '19:00:00', false],
  ['Monday', '09:00', '09:00', 'Monday', '00:00:00', true],
  ['Monday', '09:00', '09:00', 'Tuesday', '08:00:00', false],
  ['Friday', '22:00', '02:00', 'Friday', '22:00:00', true],
  ['Friday', '22:00', '02:00', 'Saturday', '01:00:00', true],
  ['Friday', '22:00', '02:00', 'Saturday', '02:00:00', false],
  ['Friday', '22:00', '02:00', 'Saturday', '23:00:00', false],
  ['Friday', '22:00', '02:00', 'Friday', '01:00:00', false],
  ['Sunday', '22:00', '02:00', 'Monday', '01:00:00', true],
])('%s %s–%s covers %s %s local time: %p', (windowDay, start, end, day, time, isExpected) => {
  const instant = { time: Date.parse(`${DATES[day]}T${time}+09:00`), utcOffsetSec: 9 * 3600 };

  expect(isWithinWindow({ days: [WEEKDAYS[windowDay]], start, end }, instant)).toBe(isExpected);
});
