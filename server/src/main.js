import { runCommand } from './commands/runCommand.js';
import { assertDatabaseMigrated } from './database/assertDatabaseMigrated.js';
import { readProductionConfig } from './readProductionConfig.js';
import { createEmailSender } from './senders/createEmailSender.js';
import { createSmsSender } from './senders/createSmsSender.js';
import { startService } from './startService.js';

await runCommand(async () => {
  const config = readProductionConfig(process.env);
  await assertDatabaseMigrated(config);
  await startService({
    config,
    emailSender: createEmailSender(config),
    smsSender: createSmsSender(config),
  });
});
