// Exports the preview once and serves it on loopback at the first argument's port, or a free one.
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

const previewDirectory = path.join(import.meta.dirname, 'preview');

execSync('npm run export', {
  cwd: previewDirectory,
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});

const server = createServer(sirv(path.join(previewDirectory, 'dist')));
server.listen(Number(process.argv[2] ?? 0), '127.0.0.1', () =>
  console.log(`Preview export on http://127.0.0.1:${server.address().port}`),
);
