const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_FIELDS_FLAG = 0x20;
const FIELD_COUNT_OFFSET = 5;
const FIELD_DEFINITION_LENGTH = 3;
const TIMESTAMP_FIELD_NUMBER = 253;

interface Field {
  fieldNumber: number;
  length: number;
}

export interface Definition {
  /** The definition message as encoded. */
  bytes: Uint8Array;
  messageNumber: number;
  dataLength: number;
  /** A compressed header replaces a timestamp that is the first field. */
  compressedDataLength: number;
  hasTimestamp: boolean;
}

/** One encoded data message. */
export interface Frame {
  bytes: Uint8Array;
  definition: Definition;
  /** False when the timestamp is absent, or relative to the previous message's. */
  hasFullTimestamp: boolean;
}

/** Reads the field count at `offset` and the field definitions after it. */
function readFields(data: Uint8Array, offset: number): { fields: Field[]; end: number } {
  const fields = Array.from({ length: data[offset] ?? 0 }, (_, index) => {
    const fieldOffset = offset + 1 + index * FIELD_DEFINITION_LENGTH;
    return { fieldNumber: data[fieldOffset] ?? 0, length: data[fieldOffset + 1] ?? 0 };
  });
  return { fields, end: offset + 1 + fields.length * FIELD_DEFINITION_LENGTH };
}

function readDefinition(data: Uint8Array, offset: number, header: number): Definition | null {
  const native = readFields(data, offset + FIELD_COUNT_OFFSET);
  const developer =
    header & DEVELOPER_FIELDS_FLAG ? readFields(data, native.end) : { fields: [], end: native.end };
  if (developer.end > data.length) return null;

  const view = new DataView(data.buffer, data.byteOffset + offset);
  const architecture = view.getUint8(2);
  const fields = [...native.fields, ...developer.fields];
  const dataLength = fields.reduce((sum, { length }) => sum + length, 0);
  // Empty fields cost decoding time without consuming input.
  if (architecture > 1 || dataLength < fields.length) return null;

  const [firstField] = native.fields;
  const leadingTimestampLength =
    firstField?.fieldNumber === TIMESTAMP_FIELD_NUMBER ? firstField.length : 0;
  return {
    bytes: data.subarray(offset, developer.end),
    messageNumber: view.getUint16(3, architecture === 0),
    dataLength,
    compressedDataLength: dataLength - leadingTimestampLength,
    hasTimestamp: native.fields.some(({ fieldNumber }) => fieldNumber === TIMESTAMP_FIELD_NUMBER),
  };
}

/** Finds the message boundaries in a FIT data section without decoding any values. */
export class FrameScanner {
  /** The end of the last complete message. */
  offset = 0;
  /** True once the scan has reached an incomplete or invalid message. */
  hasError = false;
  private readonly definitions = new Map<number, Definition>();

  constructor(private readonly data: Uint8Array) {}

  get hasMore(): boolean {
    return !this.hasError && this.offset < this.data.length;
  }

  /** Returns the data messages that start within the next `byteCount` bytes. */
  readFrames(byteCount: number): Frame[] {
    const frames: Frame[] = [];
    const end = this.offset + byteCount;
    while (this.hasMore && this.offset < end) {
      const messageLength = this.readMessage(frames);
      if (messageLength === null) this.hasError = true;
      else this.offset += messageLength;
    }
    return frames;
  }

  /** Appends a data message to `frames`. Returns the message's length, or null if it is invalid. */
  private readMessage(frames: Frame[]): number | null {
    const { data, offset, definitions } = this;
    const header = data[offset] ?? 0;
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;

    if (!isCompressed && header & DEFINITION_FLAG) {
      const definition = readDefinition(data, offset, header);
      if (!definition) return null;
      definitions.set(localType, definition);
      return definition.bytes.length;
    }

    const definition = definitions.get(localType);
    if (!definition || (!isCompressed && header & DEVELOPER_FIELDS_FLAG)) return null;
    const length = 1 + (isCompressed ? definition.compressedDataLength : definition.dataLength);
    if (offset + length > data.length) return null;
    const hasFullTimestamp = definition.hasTimestamp && !isCompressed;
    frames.push({ bytes: data.subarray(offset, offset + length), definition, hasFullTimestamp });
    return length;
  }
}
