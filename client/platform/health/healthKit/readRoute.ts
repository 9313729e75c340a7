import {
  WorkoutEventType,
  type WorkoutEvent,
  type WorkoutProxyTyped,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';
import { createRouteResult, type RouteLocation, type TimeInterval } from '../details';
import type { RouteResult } from '../types';

const RESUME_TYPE_BY_PAUSE_TYPE = new Map([
  [WorkoutEventType.pause, WorkoutEventType.resume],
  [WorkoutEventType.motionPaused, WorkoutEventType.motionResumed],
]);

function findPauses(events: readonly WorkoutEvent[]): TimeInterval[] {
  return events.flatMap((event, index) => {
    const resumeType = RESUME_TYPE_BY_PAUSE_TYPE.get(event.type);
    if (resumeType === undefined) return [];
    const start = event.startDate.getTime();
    const nextEvent = events
      .slice(index + 1)
      .find(({ type }) => type === resumeType || type === event.type);
    // A pause without its resume event is only a boundary, so the later points still count.
    return {
      start,
      end: nextEvent?.type === resumeType ? nextEvent.startDate.getTime() : start + 1,
    };
  });
}

function convertLocation(location: WorkoutRouteLocation): RouteLocation {
  return {
    lat: location.latitude,
    lon: location.longitude,
    altM: location.verticalAccuracy > 0 ? location.altitude : null,
    time: location.date.getTime(),
  };
}

export async function readRoute(workout: WorkoutProxyTyped): Promise<RouteResult> {
  const routes = await workout.getWorkoutRoutes();
  const tracks = routes.map((route) => route.locations.map(convertLocation));
  return createRouteResult(tracks, findPauses(workout.events ?? []));
}
