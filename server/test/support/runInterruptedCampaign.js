import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { setInterval } from 'node:timers/promises';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environment.js';
import { startSmtpServer } from '../../../dev/fakes/startSmtpServer.js';
import { createCampaignManager, startCampaign } from './campaignFactories.js';
import { getRow } from './factories.js';
import { insertRecipients } from './insertRecipients.js';

const SERVER_ENTRY_PATH = path.join(import.meta.dirname, '../../src/main.js');
const POLL_INTERVAL_MS = 100;

const spawnServer = (context, smtpUrl) =>
  spawn(process.execPath, [SERVER_ENTRY_PATH], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...DEVELOPMENT_ENVIRONMENT,
      DATABASE_URL: context.config.databaseUrl,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: smtpUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });

async function killServer(serverProcess) {
  if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit');
}

async function waitUntilFinished(context, campaignId, signal) {
  for await (const id of setInterval(POLL_INTERVAL_MS, campaignId, { signal })) {
    const campaign = await getRow(context, 'marketing_campaigns', id);
    if (campaign.state !== 'sending') return campaign;
  }
}

const listMessages = ({ database }, campaignId) =>
  database
    .selectFrom('messages')
    .innerJoin('prospects', 'prospects.id', 'messages.prospect_id')
    .select(['email', 'state', 'failure_reason'])
    .where('campaign_id', '=', campaignId)
    .execute();

function reconcileMessages(messages, receivedAddresses) {
  const distinctAddresses = new Set(receivedAddresses);
  const sentCount = messages.filter(
    ({ state, email }) => state === 'sent' && distinctAddresses.has(email),
  ).length;
  const unconfirmedCount = messages.filter(
    (message) => message.failure_reason === 'unconfirmed',
  ).length;
  return {
    sentCount,
    unconfirmedCount,
    duplicateCount: receivedAddresses.length - distinctAddresses.size,
  };
}

/**
 * Sends an e-mail campaign from a production server process to a loopback SMTP server, kills the
 * process halfway and starts another. Returns `{ sentCount, unconfirmedCount, duplicateCount }`,
 * where `sentCount` counts the messages that are marked sent and did arrive.
 */
export async function runInterruptedCampaign(context, { recipientCount, timeoutMs }) {
  const signal = AbortSignal.timeout(timeoutMs);
  const manager = await createCampaignManager(context);
  await insertRecipients(context, manager, recipientCount);
  const { id } = await startCampaign(manager, { channel: 'email' });

  const progress = new EventEmitter();
  const receivedAddresses = [];
  const smtpServer = await startSmtpServer({
    onMessage({ to }) {
      receivedAddresses.push(to.value[0].address);
      if (receivedAddresses.length >= recipientCount / 2) progress.emit('halfway');
    },
  });

  let serverProcess = spawnServer(context, smtpServer.url);
  try {
    await once(progress, 'halfway', { signal });
    await killServer(serverProcess);
    serverProcess = spawnServer(context, smtpServer.url);
    await waitUntilFinished(context, id, signal);
  } finally {
    await killServer(serverProcess);
    await smtpServer.close();
  }
  return reconcileMessages(await listMessages(context, id), receivedAddresses);
}
