import { MS_PER_SEC } from '@/lib/time';
import { countItemsBefore, sliceByTime, sortByTime } from '../../timeSeries';
import { parseActivityType } from '../activityTypes';
import type { DeviceSummary, RawRecording, TimedPoint } from '../types';
import { resolveClock } from './clock';
import { getDeviceName } from './fileId';
import type { FitMessage, FitMessages } from './messages';

type Session = FitMessage<'session'>;

/** Points that continue for longer than this after the last session are a leg of their own. */
const MIN_UNFINISHED_LEG_MS = 60_000;

interface Leg {
  /** The time from which points belong to this leg. */
  time: number;
  session: Session;
}

function findResumeEvents(events: FitMessage<'event'>[]): { time: number }[] {
  const timerEvents = sortByTime(
    events
      .filter(({ event }) => event === 'timer')
      .map((event) => ({ time: event.timestamp?.getTime(), type: String(event.event_type) }))
      .filter(({ type }) => type === 'start' || type.startsWith('stop')),
  );
  return timerEvents.filter(
    ({ type }, index) => type === 'start' && timerEvents[index - 1]?.type.startsWith('stop'),
  );
}

/** A device writes a session when its leg ends, so an interrupted file lacks the last one. */
function findLegs(
  { sessions, sports }: FitMessages,
  points: TimedPoint[],
  isDamaged: boolean,
): Leg[] {
  // Some devices add a session that spans all legs.
  const legSessions = sessions.filter(({ sport }) => sport !== 'multisport');
  const legs = sortByTime(
    (legSessions.length > 0 ? legSessions : sessions).map((session) => ({
      time: session.start_time?.getTime() ?? points[0]?.time,
      session,
    })),
  );

  const { sport, sub_sport } = sports[legs.length] ?? {};
  const lastLeg = legs.at(-1);
  if (!lastLeg) return [{ time: -Infinity, session: { sport, sub_sport } }];

  const end = lastLeg.time + (lastLeg.session.total_elapsed_time ?? Infinity) * MS_PER_SEC;
  const hasUnfinishedLeg = isDamaged && (points.at(-1)?.time ?? 0) > end + MIN_UNFINISHED_LEG_MS;
  return hasUnfinishedLeg ? [...legs, { time: end + 1, session: { sport, sub_sport } }] : legs;
}

function convertSession(session: Session, correctionMs: number): DeviceSummary {
  return {
    start: session.start_time && session.start_time.getTime() + correctionMs,
    elapsedSec: session.total_elapsed_time,
    durationSec: session.total_timer_time,
    distanceM: session.total_distance,
    energyKcal: session.total_calories,
    avgHr: session.avg_heart_rate,
    maxHr: session.max_heart_rate,
  };
}

function getActivityType({ sport, sub_sport }: Session): RawRecording['activityType'] {
  // A value that the FIT profile does not name stays a number.
  const names = [sport, sub_sport].filter((name) => typeof name === 'string');
  return names.map(parseActivityType).find((activityType) => activityType !== null) ?? 'other';
}

/** Returns one recording for each leg of a FIT activity, without transitions. */
export function splitSessions(messages: FitMessages, isDamaged: boolean): RawRecording[] {
  const { correctionMs, utcOffsetSec } = resolveClock(messages.activity);
  const deviceName = getDeviceName(messages.fileId);
  const resumeEvents = findResumeEvents(messages.events);
  const points = sortByTime(messages.points);
  const legs = findLegs(messages, points, isDamaged);

  const recordings: RawRecording[] = [];
  for (const [index, { time, session }] of legs.entries()) {
    if (session.sport === 'transition') continue;
    const isFirstLeg = index === 0;
    const legPoints = sliceByTime(
      points,
      isFirstLeg ? -Infinity : time,
      legs[index + 1]?.time ?? Infinity,
    );
    // The cumulative distance can run on from the previous leg.
    const startPoint = isFirstLeg
      ? undefined
      : legPoints.find((point) => point.distanceM !== undefined);
    const startDistanceM = startPoint?.distanceM ?? 0;
    for (const point of legPoints) {
      point.segmentId = countItemsBefore(resumeEvents, point.time + 1);
      if (point.distanceM !== undefined) point.distanceM -= startDistanceM;
    }
    const summary = convertSession(session, correctionMs);
    recordings.push({
      activityType: getActivityType(session),
      deviceName,
      utcOffsetSec,
      summary,
      points: legPoints,
    });
  }
  // Last, because sessions and events are matched to points on the file's own clock.
  for (const point of points) point.time += correctionMs;
  return recordings;
}
