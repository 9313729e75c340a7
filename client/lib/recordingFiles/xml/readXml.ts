import { MAX_POINT_COUNT } from '../limits';
import { RefusalError } from '../refusals';
import type { Scheduler } from '../scheduler';
import type { FileContent } from '../types';
import { createGpxReader } from './gpx';
import { parseXml, type XmlHandler } from './parseXml';
import { createTcxReader } from './tcx';
import type { XmlFormatReader } from './types';

const POINT_ELEMENTS = new Set(['trkpt', 'trackpoint']);
/** A reader allocates for each of these even when it holds no point, so they are limited too. */
const CONTAINER_ELEMENTS = new Set(['trk', 'activity', 'lap']);
const MAX_CONTAINER_COUNT = 100_000;

function createFormatReader(rootName: string): XmlFormatReader {
  if (rootName === 'gpx') return createGpxReader();
  if (rootName === 'trainingcenterdatabase') return createTcxReader();
  throw new RefusalError('unknownFormat');
}

/** Reads GPX or TCX, according to the root element. */
export async function readXml(
  chunks: Iterable<Uint8Array>,
  scheduler: Scheduler,
): Promise<FileContent> {
  let reader: XmlFormatReader | undefined;
  let pointCount = 0;
  let containerCount = 0;
  const handler: XmlHandler = {
    openElement(name, getAttributes) {
      if (POINT_ELEMENTS.has(name)) pointCount++;
      else if (CONTAINER_ELEMENTS.has(name)) containerCount++;
      if (pointCount > MAX_POINT_COUNT) throw new RefusalError('tooManyPoints');
      if (containerCount > MAX_CONTAINER_COUNT) throw new RefusalError('damaged');
      reader ??= createFormatReader(name);
      reader.openElement(name, getAttributes);
    },
    closeElement: (name, text, parentName) => reader?.closeElement(name, text, parentName),
  };

  const { isWellFormed } = await parseXml(chunks, handler, scheduler);
  if (!reader) throw new RefusalError('unknownFormat');
  return { ...reader.getContent(), isDamaged: !isWellFormed };
}
