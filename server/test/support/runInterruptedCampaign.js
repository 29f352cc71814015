import { startBulkEmailCampaign } from './campaignFactories.js';
import { startProductionServer } from './productionProcess.js';
import { reconcileCampaign } from './reconcileCampaign.js';

/**
 * Sends an e-mail campaign from a production server process to a loopback SMTP server, kills the
 * process halfway and starts another. Returns the counts of reconcileCampaign.
 */
export async function runInterruptedCampaign(context, { recipientCount, timeoutMs }) {
  const signal = AbortSignal.timeout(timeoutMs);
  let server = await startProductionServer(context);
  try {
    const { id } = await startBulkEmailCampaign(context, recipientCount);
    await context.smtpServer.waitForMessageCount(recipientCount / 2, { signal });
    await server.terminateProcess('SIGKILL');
    server = await startProductionServer(context);
    return await reconcileCampaign(context, id, timeoutMs);
  } finally {
    await server.terminateProcess();
  }
}
