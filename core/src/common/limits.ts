const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  socketFrameBytes: 16 * KILOBYTE,
  syncUploadRecords: 1000,
  attachmentBytes: 10 * MEGABYTE,
  attachmentsPerMessage: 10,
  messageCharacters: 20_000,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  importBytes: 5 * MEGABYTE,
  importUnpackedBytes: 50 * MEGABYTE,
  importRows: 20_000,
  amountMinor: 1_000_000_000,
  pageSize: 1000,
} as const;

export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.max(1, Math.round(byteCount / KILOBYTE))} KB`;
  return `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
