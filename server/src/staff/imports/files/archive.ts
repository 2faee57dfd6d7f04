import {
  strFromU8,
  strToU8,
  Unzip,
  UnzipInflate,
  unzipSync,
  zipSync,
} from 'fflate';
import {UnusableFile} from './sheet';

const LARGEST_UNPACKED_BYTES = 80_000_000;
// Deflate packs about a thousand to one at best, so a step stays near 4 MB.
const STEP_BYTES = 4096;
const ERROR_CELL = ' t="e"';

/** Counts what the archive really holds, since the sizes that it declares can lie. */
function unpack(bytes: Buffer, onChunk: (chunk: Uint8Array) => void): void {
  let unpacked = 0;
  const archive = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpacked += chunk.length;
      onChunk(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
    if (unpacked > LARGEST_UNPACKED_BYTES) {
      throw new UnusableFile({code: 'too_much_data'});
    }
  }
}

/** The reader gives `#REF!` as an empty cell, which would pass for "no end date". */
function withErrorsAsText(bytes: Buffer): Buffer {
  const parts = unzipSync(bytes);
  for (const [path, part] of Object.entries(parts)) {
    parts[path] = strToU8(strFromU8(part).replaceAll(ERROR_CELL, ' t="str"'));
  }
  return Buffer.from(zipSync(parts, {level: 1}));
}

/** A workbook's bytes, once they are known to be safe to read. */
export function checkedArchive(bytes: Buffer): Buffer {
  let hasErrorCells = false;
  let recent = Buffer.alloc(0);
  unpack(bytes, chunk => {
    recent = Buffer.concat([recent.subarray(-ERROR_CELL.length), chunk]);
    hasErrorCells ||= recent.includes(ERROR_CELL);
  });
  return hasErrorCells ? withErrorsAsText(bytes) : bytes;
}
