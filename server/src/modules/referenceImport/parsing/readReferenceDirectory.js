import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { UnreadableInputError } from '../importErrors.js';
import { getFileName, REFERENCE_FILES } from '../referenceFiles.js';
import { parseReferenceFile } from './parseReferenceFile.js';
import { readTextFile } from './readTextFile.js';

async function findReferenceFiles(directory, collector) {
  let entryNames;
  try {
    entryNames = await readdir(directory);
  } catch {
    collector.addError({ code: 'unreadable_directory', value: directory });
    return [];
  }

  const files = REFERENCE_FILES.map((definition) => ({
    definition,
    fileNames: entryNames.filter((name) => name.toLowerCase() === getFileName(definition.table)),
  })).filter(({ fileNames }) => fileNames.length > 0);
  if (files.length === 0) collector.addError({ code: 'no_files', value: directory });
  return files;
}

/** Returns the records of each file in `directory`, by table. An absent file has no entry. */
export async function readReferenceDirectory(directory, { market, collector }) {
  const recordsByTable = {};
  for (const { definition, fileNames } of await findReferenceFiles(directory, collector)) {
    const onError = (error) =>
      collector.addError({ file: getFileName(definition.table), ...error });
    try {
      if (fileNames.length > 1) {
        throw new UnreadableInputError('duplicate_file', { value: fileNames.join(', ') });
      }
      const text = await readTextFile(path.join(directory, fileNames[0]));
      recordsByTable[definition.table] = parseReferenceFile(text, definition, { market, onError });
    } catch (error) {
      if (!(error instanceof UnreadableInputError)) throw error;
      onError(error.importError);
    }
  }
  return recordsByTable;
}
