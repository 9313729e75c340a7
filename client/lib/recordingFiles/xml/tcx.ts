import { parseActivityType } from '../activityTypes';
import type { RefusalCode } from '../refusals';
import type { DeviceSummary, RawPoint, RawRecording } from '../types';
import type { XmlHandler } from './parseXml';
import { summarizeLaps } from './tcxLaps';
import type { XmlFormatReader } from './types';
import { parseDeviceName, parseNumber, parseTime, parseUtcOffsetSec } from './values';

/** A lap that starts later than this after the previous point follows a pause. */
const MAX_LAP_GAP_MS = 30_000;

function setPointField(point: RawPoint, name: string, text: string, parentName?: string): void {
  if (name === 'time') point.time = parseTime(text);
  else if (name === 'latitudedegrees') point.lat = parseNumber(text);
  else if (name === 'longitudedegrees') point.lon = parseNumber(text);
  else if (name === 'altitudemeters') point.altM = parseNumber(text);
  else if (name === 'distancemeters') point.distanceM = parseNumber(text);
  // Version 1 of the schema has no Value element inside HeartRateBpm.
  else if (name === 'heartratebpm' || parentName === 'heartratebpm')
    point.bpm ??= parseNumber(text);
}

function setLapField(lap: DeviceSummary, name: string, text: string, parentName?: string): void {
  if (parentName === 'averageheartratebpm') lap.avgHr = parseNumber(text);
  if (parentName === 'maximumheartratebpm') lap.maxHr = parseNumber(text);
  if (parentName !== 'lap') return;
  if (name === 'totaltimeseconds') lap.durationSec = parseNumber(text);
  else if (name === 'distancemeters') lap.distanceM = parseNumber(text);
  else if (name === 'calories') lap.energyKcal = parseNumber(text);
}

/** Reads the elements inside one Activity, and its closing tag. */
function createActivityReader(recording: RawRecording): XmlHandler {
  const laps: DeviceSummary[] = [];
  let point: RawPoint | undefined;
  let segmentId = 0;
  let lapTrackCount = 0;

  function openLap(startText: string): void {
    const start = parseTime(startText);
    const gapMs = (start ?? NaN) - (recording.points.at(-1)?.time ?? NaN);
    if (gapMs > MAX_LAP_GAP_MS) segmentId++;
    laps.push({ start });
    lapTrackCount = 0;
    recording.summary.start ??= start;
    recording.utcOffsetSec ??= parseUtcOffsetSec(startText);
  }

  return {
    openElement(name, getAttributes) {
      if (name === 'trackpoint') {
        point = { segmentId };
      } else if (name === 'lap') {
        openLap(getAttributes().StartTime?.trim() ?? '');
      } else if (name === 'track') {
        // Each lap has its own Track; a further one within the lap follows a pause.
        if (lapTrackCount > 0) segmentId++;
        lapTrackCount++;
      }
    },

    closeElement(name, text, parentName) {
      const lap = laps.at(-1);
      if (point && name === 'trackpoint') {
        recording.points.push(point);
        point = undefined;
      } else if (point) {
        setPointField(point, name, text, parentName);
      } else if (name === 'name' && parentName === 'creator') {
        recording.deviceName = parseDeviceName(text);
      } else if (name === 'activity') {
        // A truncated activity never gets here, so its partial sums do not pass as device totals.
        recording.summary = summarizeLaps(laps);
      } else if (lap) {
        setLapField(lap, name, text, parentName);
      }
    },
  };
}

/** Points outside an Activity belong to a course or a multisport transition, and are skipped. */
export function createTcxReader(): XmlFormatReader {
  const recordings: RawRecording[] = [];
  let activityReader: XmlHandler | undefined;
  let refusalCode: RefusalCode | undefined;

  return {
    openElement(name, getAttributes) {
      if (activityReader) {
        activityReader.openElement(name, getAttributes);
      } else if (name === 'activity') {
        const activityType = parseActivityType(getAttributes().Sport ?? '') ?? 'other';
        const recording = {
          activityType,
          deviceName: null,
          utcOffsetSec: null,
          summary: {},
          points: [],
        };
        recordings.push(recording);
        activityReader = createActivityReader(recording);
      } else if (name === 'course') {
        refusalCode = 'course';
      } else if (name === 'workout') {
        refusalCode = 'plannedWorkout';
      }
    },

    closeElement(name, text, parentName) {
      activityReader?.closeElement(name, text, parentName);
      if (name === 'activity') activityReader = undefined;
    },

    getContent: () => ({ recordings, refusalCode }),
  };
}
