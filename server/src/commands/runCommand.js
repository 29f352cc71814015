import { existsSync } from 'node:fs';
import { ConfigError } from '../config.js';

/**
 * Runs an entry point, and reports a ConfigError as its message alone.
 * An optional .env in the working directory supplies the variables that are not already set.
 */
export async function runCommand(command) {
  if (existsSync('.env')) process.loadEnvFile('.env');
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
