import { SAMPLE_FILE_START, type FilePoint } from './points';

interface Lap {
  tracks: FilePoint[][];
  durationSec: number;
  distanceM: number;
  avgHr?: number;
}

function formatPoint({ time, lat, lon, altM, bpm, distanceM }: FilePoint): string {
  return `
        <Trackpoint>
          <Time>${new Date(time).toISOString()}</Time>
          <Position>
            <LatitudeDegrees>${lat}</LatitudeDegrees>
            <LongitudeDegrees>${lon}</LongitudeDegrees>
          </Position>
          <AltitudeMeters>${altM}</AltitudeMeters>
          <DistanceMeters>${distanceM}</DistanceMeters>
          <HeartRateBpm><Value>${bpm}</Value></HeartRateBpm>
        </Trackpoint>`;
}

export function formatTcxTrack(points: FilePoint[]): string {
  return `<Track>${points.map(formatPoint).join('')}</Track>`;
}

function formatLap({ tracks, durationSec, distanceM, avgHr = 150 }: Lap): string {
  return `
    <Lap StartTime="${new Date(tracks[0]?.[0]?.time ?? SAMPLE_FILE_START).toISOString()}">
      <TotalTimeSeconds>${durationSec}</TotalTimeSeconds>
      <DistanceMeters>${distanceM}</DistanceMeters>
      <AverageHeartRateBpm><Value>${avgHr}</Value></AverageHeartRateBpm>
      ${tracks.map(formatTcxTrack).join('')}
    </Lap>`;
}

export function formatTcxActivity(laps: Lap[], sport = 'Running'): string {
  return `<Activity Sport="${sport}">${laps.map(formatLap).join('')}
    <Creator><Name>Sample Watch</Name></Creator>
  </Activity>`;
}

export function formatTcx(content: string, listName = 'Activities'): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
  <${listName}>${content}</${listName}>
</TrainingCenterDatabase>`;
}
