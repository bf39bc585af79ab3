import { once } from 'es-toolkit';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);
const deflateRaw = promisify(zlib.deflateRaw);

/** The start of a JSON object, up to the comma after its first field. */
export interface EncodedField {
  json: Buffer;
  checksum: number;
  /** A gzip stream of `json` that has been flushed but not finished, so that more deflate blocks can follow. */
  getUnfinishedGzip(): Promise<Buffer>;
}

export function encodeField(fieldName: string, value: unknown): EncodedField {
  const json = Buffer.from(`{${JSON.stringify(fieldName)}:${JSON.stringify(value)},`);
  const getUnfinishedGzip = once(() => gzip(json, { finishFlush: zlib.constants.Z_SYNC_FLUSH }));
  return { json, checksum: zlib.crc32(json), getUnfinishedGzip };
}

/** `otherFields`, which must not be empty, without its opening brace. */
function encodeRemainder(otherFields: object): Buffer {
  return Buffer.from(JSON.stringify(otherFields)).subarray(1);
}

export function completeJson(field: EncodedField, otherFields: object): Buffer {
  return Buffer.concat([field.json, encodeRemainder(otherFields)]);
}

/** The gzip of `completeJson`, at the cost of compressing `otherFields` alone. */
export async function completeGzip(field: EncodedField, otherFields: object): Promise<Buffer> {
  const remainder = encodeRemainder(otherFields);
  // RFC 1952: a gzip stream ends with the CRC-32 and the length of its whole content.
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(zlib.crc32(remainder, field.checksum), 0);
  trailer.writeUInt32LE(field.json.length + remainder.length, 4);
  const compressedParts = await Promise.all([field.getUnfinishedGzip(), deflateRaw(remainder)]);
  return Buffer.concat([...compressedParts, trailer]);
}
