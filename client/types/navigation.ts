import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityType } from './activity';
import type { Coordinate } from './recording';
import type { LocalDate, Timestamp } from './time';
import type { WorkoutFilter } from './workout';

export type TabParams = {
  Timeline: { filter: WorkoutFilter } | undefined;
  Dashboard: undefined;
  Venues: undefined;
  Library: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams>;
  Calendar: { filter: WorkoutFilter };
  Week: { weekStart: LocalDate; filter: WorkoutFilter };
  Workout: { workoutId: string };
  RouteMap: { workoutId: string };
  NoteEditor: { workoutId: string; note: string };
  WorkoutCorrection: { workoutId: string };
  ManualWorkout: { start: Timestamp; activityType?: ActivityType | null } | undefined;
  /** Pages through one workout's media, or through all media when `workoutId` is absent. */
  MediaViewer: { initialIndex: number; workoutId?: string };
  Streak: { filter: WorkoutFilter };
  Venue: { venueId: string };
  /** A new venue can start at a workout's `position`, and is then set as that workout's venue. */
  VenueEditor: { venueId?: string; workoutId?: string; position?: Coordinate };
  Recap: { year: number };
  Tags: undefined;
  Records: undefined;
  MediaArchive: undefined;
  FileImport: undefined;
  Backup: undefined;
  Settings: undefined;
  TrainingSettings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
