import { decode, Parser } from 'saxen';
import { RefusalError } from '../refusals';
import type { Scheduler } from '../scheduler';

const MAX_DEPTH = 64;
/** saxen rescans an unfinished token on each write, which is quadratic in the token's length. */
const MAX_TOKEN_BYTES = 1024 * 1024;

/** Element names are lower case and have no namespace prefix. */
export interface XmlHandler {
  openElement: (name: string, getAttributes: () => Record<string, string>) => void;
  /** `text` is trimmed, and meaningful only for an element without children. */
  closeElement: (name: string, text: string, parentName: string | undefined) => void;
}

/** Streams elements to `handler` up to the first syntax error. */
export async function parseXml(
  chunks: Iterable<Uint8Array>,
  handler: XmlHandler,
  scheduler: Scheduler,
): Promise<{ isWellFormed: boolean }> {
  const parser = new Parser();
  const openNames: string[] = [];
  const state = { text: '', tokenLength: 0, hasError: false, hasInvalidAttribute: false };

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
    if (openNames.push(name) > MAX_DEPTH) throw new RefusalError('damaged');
    state.text = '';
    state.tokenLength = 0;
    handler.openElement(name, getAttributes);
  });
  parser.on('closeTag', () => {
    const name = openNames.pop() ?? '';
    handler.closeElement(name, state.text.trim(), openNames.at(-1));
    state.text = '';
  });
  parser.on('text', (text) => (state.text += decode(text)));
  parser.on('cdata', (text) => (state.text += text));
  parser.on('error', () => (state.hasError = true));
  // The only warning outside the root element is for stray text, which loses no data.
  parser.on('warn', () => (state.hasInvalidAttribute ||= openNames.length > 0));

  const decoder = new TextDecoder();
  for (const chunk of chunks) {
    state.tokenLength += chunk.length;
    parser.write(decoder.decode(chunk, { stream: true }));
    if (state.hasError || state.tokenLength > MAX_TOKEN_BYTES) break;
    await scheduler.yieldIfDue();
  }
  return { isWellFormed: openNames.length === 0 && !state.hasError && !state.hasInvalidAttribute };
}
