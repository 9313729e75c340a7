import type { Random } from './random';
import type { SampleKind } from './types';

export interface PlannedWorkout {
  kind: SampleKind;
  /** 0 is Monday. */
  weekday: number;
  startHour: number;
  distanceM?: number;
}

// Weeks are identified by their offset before the current week.
const EMPTY_WEEKS = [9, 84, 85, 86, 87];
const REHABILITATION_WEEKS = [82, 83];
const LIGHT_WEEKS = [27, 41, 58, 109, 131, 146];
const RACE_DISTANCES_M = new Map([
  [3, 10_040],
  [14, 42_380],
  [22, 21_190],
  [36, 5_020],
  [52, 21_210],
  [66, 10_060],
  [101, 21_240],
  [124, 10_050],
  [143, 5_030],
]);

function planSaturday(isSummer: boolean, random: Random): PlannedWorkout {
  const kinds: SampleKind[] = isSummer
    ? ['ride', 'ride', 'longRide', 'longRide', 'hike']
    : ['ride', 'ride', 'walk', 'swim', 'hike'];
  return { kind: random.pickItem(kinds), weekday: 5, startHour: 9.5 };
}

function planRaceWeek(distanceM: number): PlannedWorkout[] {
  return [
    { kind: 'tempoRun', weekday: 1, startHour: 18 },
    { kind: 'easyRun', weekday: 3, startHour: 6.75 },
    { kind: 'yoga', weekday: 4, startHour: 19.5 },
    { kind: 'race', weekday: 6, startHour: 9, distanceM },
  ];
}

/** Plans the week that is `weekOffset` weeks before the current one. `monthIndex` 0 is January. */
export function planWeek(weekOffset: number, monthIndex: number, random: Random): PlannedWorkout[] {
  if (EMPTY_WEEKS.includes(weekOffset)) return [];
  if (REHABILITATION_WEEKS.includes(weekOffset)) {
    return [
      { kind: 'swim', weekday: 2, startHour: 7 },
      { kind: 'walk', weekday: 5, startHour: 11 },
    ];
  }
  const raceDistanceM = RACE_DISTANCES_M.get(weekOffset);
  if (raceDistanceM !== undefined) return planRaceWeek(raceDistanceM);

  const isSummer = monthIndex >= 3 && monthIndex <= 8;
  const easyRun: PlannedWorkout = { kind: 'easyRun', weekday: 3, startHour: 6.75 };
  if (LIGHT_WEEKS.includes(weekOffset)) return [easyRun, planSaturday(isSummer, random)];

  const candidates: [probability: number, workout: PlannedWorkout][] = [
    [isSummer ? 0.45 : 0.65, { kind: 'strength', weekday: 0, startHour: 18.25 }],
    [1, { kind: weekOffset % 3 === 2 ? 'tempoRun' : 'intervals', weekday: 1, startHour: 18 }],
    [0.3, { kind: 'swim', weekday: 2, startHour: 7 }],
    [1, easyRun],
    [0.3, { kind: random.pickItem(['yoga', 'walk'] as const), weekday: 4, startHour: 12.25 }],
    [isSummer ? 0.85 : 0.4, planSaturday(isSummer, random)],
    [1, { kind: 'longRun', weekday: 6, startHour: isSummer ? 7.75 : 9.25 }],
  ];
  return candidates
    .filter(([probability]) => random.getBoolean(probability))
    .map(([, workout]) => workout);
}
