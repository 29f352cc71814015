import { runCommand } from './commands/runCommand.js';
import { readConfig } from './config.js';
import { assertDatabaseReachable } from './database/assertDatabaseReachable.js';
import { createEmailSender } from './senders/createEmailSender.js';
import { createSmsSender } from './senders/createSmsSender.js';
import { startService } from './startService.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  await assertDatabaseReachable(config.databaseUrl);
  await startService({
    config,
    emailSender: createEmailSender(config),
    smsSender: createSmsSender(config),
  });
});
