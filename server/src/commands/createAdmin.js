import { parseArgs } from 'node:util';
import { timeZoneField } from '@showlane/domain/accounts/organisationSchemas';
import { emailField, nameField } from '@showlane/domain/validation/fields';
import { z } from 'zod';
import { ConfigError } from '../config.js';
import { assertDatabaseMigrated } from '../database/assertDatabaseMigrated.js';
import { createDatabase } from '../database/createDatabase.js';
import { bootstrapAdministrator } from '../modules/administration/bootstrapAdministrator.js';
import { issuePasswordLink, LINK_LIFETIMES } from '../modules/auth/passwordLinkService.js';
import { readProductionConfig } from '../readProductionConfig.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run create-admin -- --email <address> --name <name> --organisation <name> --time-zone <Area/City>
--organisation and --time-zone are needed only for the first administrator.`;

const optionsSchema = z.object({
  email: emailField,
  name: nameField,
  organisation: nameField.optional(),
  'time-zone': timeZoneField.optional(),
});

function parseCommandLine() {
  const optionNames = Object.keys(optionsSchema.shape);
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' }]));
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new ConfigError(`${error.message}\n${USAGE}`);
  }
}

function readOptions() {
  const { data: options, error } = optionsSchema.safeParse(parseCommandLine());
  if (error) throw new ConfigError(`--${error.issues[0].path} is missing or invalid.\n${USAGE}`);
  return {
    email: options.email,
    name: options.name,
    organisationName: options.organisation,
    timeZone: options['time-zone'],
  };
}

await runCommand(async () => {
  const options = readOptions();
  const config = readProductionConfig(process.env);
  await assertDatabaseMigrated(config);

  const database = createDatabase(config);
  try {
    const link = await database.transaction().execute(async (transaction) => {
      const userId = await bootstrapAdministrator(transaction, options);
      return issuePasswordLink(transaction, config, { userId, purpose: 'invitation' });
    });
    console.log(`${options.email} is an administrator.`);
    console.log(
      `With the service running, set the password within ${LINK_LIFETIMES.invitation} at:\n${link}`,
    );
  } finally {
    await database.destroy();
  }
});
