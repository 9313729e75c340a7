import { gzipSync, strToU8, zipSync } from 'fflate';
import { isRecordingFileName, isZipArchive } from './fileTypes';

it.each([
  ['run.gpx', true],
  ['activities/123.FIT.GZ', true],
  ['Ride.Tcx', true],
  ['activities.csv', false],
  ['notes.gz', false],
  ['run.gpx/', false],
  ['__MACOSX/run.gpx', false],
  ['activities/._run.gpx', false],
])('isRecordingFileName(%s) returns %s', (name, expected) => {
  expect(isRecordingFileName(name)).toBe(expected);
});

it.each([
  ['a zip archive', true, zipSync({ 'run.gpx': strToU8('text') })],
  ['an empty zip archive', true, zipSync({})],
  ['a gzip file', false, gzipSync(strToU8('text'))],
  ['an empty file', false, new Uint8Array()],
])('isZipArchive of %s returns %s', (_, expected, bytes) => {
  expect(isZipArchive(bytes.subarray(0, 4))).toBe(expected);
});
