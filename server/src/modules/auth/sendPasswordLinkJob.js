import { getBranding } from '../branding/brandingQueries.js';
import { buildPasswordEmail } from './buildPasswordEmail.js';
import { issuePasswordLink, SEND_PASSWORD_LINK_TASK } from './passwordLinkService.js';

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
  try {
    await emailSender.send(buildPasswordEmail(config, { user, branding, purpose, url }));
  } catch (error) {
    // graphile-worker retries a task that throws.
    if (error.reason !== 'rejected') throw error;
    logger.warn({ err: error }, `The SMTP server refused the password link for user ${userId}`);
  }
}

export default { taskName: SEND_PASSWORD_LINK_TASK, runTask: sendPasswordLink };
