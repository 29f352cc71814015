import { runCommand } from '@showlane/server/commands/runCommand';
import { readConfig } from '@showlane/server/config';
import { createEmailSender } from '@showlane/server/senders/createEmailSender';
import { startService } from '@showlane/server/startService';
import { prepareDatabase } from './database/prepareDatabase.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { createFakeSmsSender } from './fakes/createFakeSmsSender.js';
import { startSmtpServer } from './fakes/startSmtpServer.js';

const printEmail = ({ to, subject, text }) =>
  console.log(`E-mail to ${to.text}: ${subject}\n${text}`);
const printSms = ({ to, body }) => console.log(`SMS to ${to}: ${body}`);

await runCommand(async () => {
  const smtpServer = await startSmtpServer({ onMessage: printEmail });
  const config = readConfig({ ...DEVELOPMENT_ENVIRONMENT, SMTP_URL: smtpServer.url });

  await prepareDatabase(config);
  await startService({
    config,
    emailSender: createEmailSender(config),
    smsSender: createFakeSmsSender({ onMessage: printSms }),
  });
  console.log(`API on http://localhost:${config.port}. Sign-in details are in dev/accounts.js.`);
});
