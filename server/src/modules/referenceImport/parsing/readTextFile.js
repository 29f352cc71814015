import { readFile, stat } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { UnreadableInputError } from '../importErrors.js';

export const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

// Unrestricted detection misreads short files.
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

function throwUnreadableFile(error) {
  throw new UnreadableInputError('unreadable_file', { value: error.code });
}

export async function readTextFile(filePath) {
  const stats = await stat(filePath).catch(throwUnreadableFile);
  if (!stats.isFile()) throw new UnreadableInputError('not_text');
  if (stats.size > MAX_FILE_BYTES) throw new UnreadableInputError('file_too_large');

  const bytes = await readFile(filePath).catch(throwUnreadableFile);
  if (bytes.length === 0) return '';

  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw new UnreadableInputError('not_text');
  // UTF-8-SIG is chardet's name for UTF-8 with a byte-order mark, which iconv removes.
  return iconv.decode(bytes, encoding.replace('-SIG', ''));
}
