import {
  closeSync,
  openSync,
  readFileSync,
  readSync,
  writeFileSync,
} from 'node:fs';
import {crc32} from 'node:zlib';

// SQLite reads a file with changed bytes without complaint, so each copy has a checksum beside it.

function checksum(file: string): string {
  const chunk = Buffer.allocUnsafe(1024 * 1024);
  const handle = openSync(file, 'r');
  let sum = 0;
  try {
    for (let size; (size = readSync(handle, chunk));) {
      sum = crc32(chunk.subarray(0, size), sum);
    }
  } finally {
    closeSync(handle);
  }
  return String(sum);
}

/** Records the checksum of the draft that is about to become `file`. */
export const seal = (draft: string, file: string): void =>
  writeFileSync(`${file}.crc32`, checksum(draft));

export function isIntact(file: string): boolean {
  try {
    return readFileSync(`${file}.crc32`, 'utf8') === checksum(file);
  } catch {
    return false;
  }
}
