import type { FilePoint } from './points';

function formatPoint({ time, lat, lon, altM, bpm }: FilePoint): string {
  return `
      <trkpt lat="${lat}" lon="${lon}">
        <ele>${altM}</ele>
        <time>${new Date(time).toISOString()}</time>
        <extensions>
          <gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension>
        </extensions>
      </trkpt>`;
}

/** `name` and `type` are written as given, without escaping. */
export function formatGpxTrack(
  segments: FilePoint[][],
  { name = 'Sample', type = 'running' } = {},
): string {
  const content = segments.map((points) => `<trkseg>${points.map(formatPoint).join('')}</trkseg>`);
  return `<trk><name>${name}</name><type>${type}</type>${content.join('')}</trk>`;
}

export function formatGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample Watch" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
  ${content}
</gpx>`;
}
