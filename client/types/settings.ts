import type { Timestamp } from './time';

export type Units = 'km' | 'mi';
export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  birthYear: number | null;
  maxHrOverride: number | null;
  streakTarget: number;
  units: Units;
  theme: ThemePreference;
  lastImportAnchor: string | null;
  lastBackupAt: Timestamp | null;
  isOnboardingComplete: boolean;
}

/** The conventions of the phone's region. */
export interface Region {
  isMonthBeforeDay: boolean;
  uses24HourClock: boolean;
  decimalSeparator: string;
  groupingSeparator: string;
  defaultUnits: Units;
}
