import { getBranding } from '../branding/brandingQueries.js';
import { buildPasswordEmail } from './buildPasswordEmail.js';
import { issuePasswordLink, SEND_PASSWORD_LINK_TASK } from './passwordLinkService.js';

const FIRST_PERMANENT_SMTP_CODE = 500;

async function sendPasswordLink({ config, database, emailSender, logger }, payload) {
  const { user_id: userId, purpose } = payload;
  const user = await database
    .selectFrom('users')
    .select(['org_id', 'name', 'email'])
    .where('id', '=', userId)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!user) return;

  const branding = await getBranding(database, user.org_id);
  const url = await issuePasswordLink(database, config, { userId, purpose });
  await emailSender
    .send(buildPasswordEmail(config, { user, branding, purpose, url }))
    .catch(({ code, responseCode }) => {
      // The SMTP server's own message can quote the address, and a job's error is stored and logged.
      const message = `E-mail to user ${userId} failed with code ${responseCode ?? code}`;
      const isRecipientRefused = code === 'EENVELOPE' && responseCode >= FIRST_PERMANENT_SMTP_CODE;
      if (!isRecipientRefused) throw new Error(message);
      logger.warn(message);
    });
}

export default { taskName: SEND_PASSWORD_LINK_TASK, runTask: sendPasswordLink };
