export const BYTES_PER_MB = 1_000_000;

/** A 48-hour TCX file with a point every second is about 140 MB. */
export const MAX_FILE_BYTES = 200 * BYTES_PER_MB;

/** Applies to the content of one gzip file or zip entry. */
export const MAX_DECOMPRESSED_BYTES = MAX_FILE_BYTES;

/** Points in one file, with or without a position. 48 hours at one a second are 172,800. */
export const MAX_POINT_COUNT = 500_000;

/** Includes the entries that are skipped, such as the photos in a Strava export. */
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;

/** Applies to a zip archive, and to the sum of its entries' decompressed sizes. */
export const MAX_ARCHIVE_BYTES = 20_000 * BYTES_PER_MB;
