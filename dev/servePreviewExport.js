// Exports the preview once and serves it on loopback at the port given as the first argument.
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
createServer(sirv(path.join(previewDirectory, 'dist'))).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);
