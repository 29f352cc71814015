import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MAX_MESSAGES_IN_FLIGHT } from '../../src/modules/campaigns/sendCampaignJob.js';
import { runInterruptedCampaign } from '../support/runInterruptedCampaign.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

it('accounts for every message once when the server is killed halfway', async () => {
  const { sentCount, unconfirmedCount, duplicateCount } = await runInterruptedCampaign(context, {
    recipientCount: 100,
    timeoutMs: 120_000,
  });

  assert.equal(sentCount + unconfirmedCount, 100);
  assert.equal(duplicateCount, 0);
  assert.ok(unconfirmedCount <= MAX_MESSAGES_IN_FLIGHT);
});
