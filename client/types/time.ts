/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A time of day without a time zone, as `HH:mm`. */
export type LocalTime = string;

/** An instant with the UTC offset of the location where it happened. */
export interface ZonedTime {
  time: Timestamp;
  utcOffsetSec: number;
}

/** Includes `from` and excludes `until`. */
export interface DateRange {
  from: LocalDate;
  until: LocalDate;
}
