import { selectSendingCampaigns } from './campaignQueries.js';
import { enqueueCampaignJob } from './sendCampaignJob.js';

// graphile-worker keeps the job of a crashed server locked for four hours. This enqueues a new one.
export default {
  taskName: 'resume_campaigns',
  schedule: '* * * * *',
  runsAtStartup: true,
  async runTask({ database }) {
    for (const { id } of await selectSendingCampaigns(database).execute()) {
      await enqueueCampaignJob(database, id);
    }
  },
};
