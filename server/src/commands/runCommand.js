import { ConfigError } from '../config.js';

/** Runs an entry point, and reports a ConfigError as its message alone. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
