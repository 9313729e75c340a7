import { ACTIVITIES } from '@/constants/activities';
import type { HrSample, RoutePoint } from '@/types/recording';
import type { Workout } from '@/types/workout';
import { splitSegments } from '../geo';
import { MAX_SAMPLE_DURATION_MS } from '../heartRate/histogram';
import { toLocalDate, toLocalTime } from '../time';

type GpxWorkout = Pick<Workout, 'activityType' | 'start' | 'utcOffsetSec' | 'note'>;

const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Laurel" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">`;

/** Escapes markup, and drops the characters that XML 1.0 cannot hold. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatTrackPoint({ lat, lon, altM, time }: RoutePoint, bpm: number | null): string {
  // The GPX schema excludes longitude 180.
  const position = `lat="${lat.toFixed(7)}" lon="${(lon === 180 ? -180 : lon).toFixed(7)}"`;
  const elevation = altM === null ? '' : `<ele>${altM.toFixed(2)}</ele>`;
  const extensions =
    bpm === null
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt ${position}>${elevation}<time>${formatUtcTime(time)}</time>${extensions}</trkpt>`;
}

function formatUtcTime(time: number): string {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}

/** Returns a function that gives the heart rate in effect at each of a rising series of times. */
function createBpmLookup(samples: readonly HrSample[]): (time: number) => number | null {
  let nextIndex = 0;
  return (time) => {
    while ((samples[nextIndex]?.time ?? Infinity) <= time) nextIndex += 1;
    const sample = samples[nextIndex - 1];
    return sample && time - sample.time <= MAX_SAMPLE_DURATION_MS ? sample.bpm : null;
  };
}

export function createGpx(
  workout: GpxWorkout,
  route: readonly RoutePoint[],
  samples: readonly HrSample[],
): string {
  const getBpm = createBpmLookup(samples);
  const localDate = toLocalDate(workout.start, workout.utcOffsetSec);
  const segments = splitSegments(route).map((segment) => {
    const points = segment.map((point) => formatTrackPoint(point, getBpm(point.time)));
    return `<trkseg>\n${points.join('\n')}\n</trkseg>`;
  });
  return [
    GPX_HEADER,
    `<metadata><time>${formatUtcTime(workout.start)}</time></metadata>`,
    '<trk>',
    `<name>${ACTIVITIES[workout.activityType].label} ${localDate}</name>`,
    ...(workout.note ? [`<desc>${escapeXml(workout.note)}</desc>`] : []),
    `<type>${workout.activityType}</type>`,
    ...segments,
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

export function createGpxFileName({ start, utcOffsetSec }: GpxWorkout): string {
  const date = toLocalDate(start, utcOffsetSec).replace(/-/g, '');
  const time = toLocalTime(start, utcOffsetSec).replace(':', '');
  return `workout-${date}-${time}.gpx`;
}
