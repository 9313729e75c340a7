import { decode } from 'saxen';
import { inferActivityType, parseActivityType } from '../activityTypes';
import type { RefusalCode } from '../refusals';
import type { RawPoint, RawRecording } from '../types';
import type { XmlFormatReader } from './types';
import { parseDeviceName, parseNumber, parseTime, parseUtcOffsetSec } from './values';

const MAX_TRACK_GAP_MS = 30 * 60_000;
const HEART_RATE_ELEMENTS = new Set(['hr', 'heartrate']);

interface Track {
  name: string;
  type: string;
  /** The first point's time as written. */
  startText?: string;
  points: RawPoint[];
}

function convertTrack(track: Track, deviceName: string | null): RawRecording {
  return {
    activityType: parseActivityType(track.type) ?? inferActivityType(track.name) ?? 'other',
    deviceName,
    utcOffsetSec: parseUtcOffsetSec(track.startText ?? ''),
    summary: {},
    points: track.points,
  };
}

function isContinuation(previous: RawRecording, next: RawRecording): boolean {
  const gapMs = (next.points[0]?.time ?? NaN) - (previous.points.at(-1)?.time ?? NaN);
  return previous.activityType === next.activityType && gapMs >= 0 && gapMs <= MAX_TRACK_GAP_MS;
}

/** Some devices start a track, not a segment, after each pause or lap. */
function mergeContinuations(recordings: RawRecording[]): RawRecording[] {
  const mergedRecordings: RawRecording[] = [];
  for (const recording of recordings) {
    const previous = mergedRecordings.at(-1);
    if (previous && isContinuation(previous, recording)) {
      for (const point of recording.points) previous.points.push(point);
    } else {
      mergedRecordings.push(recording);
    }
  }
  return mergedRecordings;
}

export function createGpxReader(): XmlFormatReader {
  const tracks: Track[] = [];
  let track: Track | undefined;
  let point: RawPoint | undefined;
  let segmentId = 0;
  let deviceName: string | null = null;
  let refusalCode: RefusalCode | undefined;

  return {
    openElement(name, getAttributes) {
      if (name === 'trkpt') {
        const { lat, lon } = getAttributes();
        point = { lat: parseNumber(lat), lon: parseNumber(lon), segmentId };
      } else if (name === 'trkseg') {
        segmentId++;
      } else if (name === 'trk') {
        track = { name: '', type: '', points: [] };
        tracks.push(track);
      } else if (name === 'gpx') {
        deviceName = parseDeviceName(decode(getAttributes().creator ?? ''));
      } else if (name === 'rte') {
        refusalCode = 'plannedRoute';
      } else if (name === 'wpt') {
        refusalCode ??= 'waypoints';
      }
    },

    closeElement(name, text, parentName) {
      if (!track) return;
      if (!point) {
        if (parentName === 'trk' && (name === 'name' || name === 'type')) track[name] = text;
      } else if (name === 'trkpt') {
        track.points.push(point);
        point = undefined;
      } else if (name === 'time' && parentName === 'trkpt') {
        point.time = parseTime(text);
        track.startText ??= text;
      } else if (name === 'ele') {
        point.altM = parseNumber(text);
      } else if (HEART_RATE_ELEMENTS.has(name)) {
        point.bpm = parseNumber(text);
      }
    },

    getContent: () => ({
      recordings: mergeContinuations(tracks.map((item) => convertTrack(item, deviceName))),
      refusalCode: tracks.some(({ points }) => points.length > 0) ? undefined : refusalCode,
    }),
  };
}
