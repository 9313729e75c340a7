import type { FileContent } from '../types';
import type { XmlHandler } from './parseXml';

/** Collects the recordings of one XML format from a stream of elements. */
export interface XmlFormatReader extends XmlHandler {
  /** Includes the recording that was open when a truncated document ended. */
  getContent: () => Omit<FileContent, 'isDamaged'>;
}
