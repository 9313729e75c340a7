import { calculateEffort, describeEffort } from './effort';

const TEN_EFFORTS = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

it('sums the minutes in each zone times its number', () => {
  expect(calculateEffort([600, 60, 120, 0, 0, 180])).toBe(1 + 2 * 2 + 3 * 5);
});

it.each([
  ['Harder than 8 of your last 10 runs.', 85, TEN_EFFORTS],
  ['Harder than your last 10 runs.', 101, TEN_EFFORTS],
  ['Easier than 7 of your last 10 runs.', 30, TEN_EFFORTS],
  ['The same as your last run.', 30, [30]],
  ['Later runs are compared with this one.', 30, []],
])('describes an effort as "%s"', (expectedText, effort, previousEfforts) => {
  expect(describeEffort(effort, previousEfforts, 'running').comparison).toBe(expectedText);
});
