import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'showlane-import-'));
after(() => rm(rootDirectory, { recursive: true }));

/** Writes `contentsByFileName` to a new directory, which is removed after the file's last test. */
export async function createDirectory(contentsByFileName) {
  const directory = await mkdtemp(path.join(rootDirectory, 'files-'));
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return directory;
}
