import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { createApiClient } from '../support/createApiClient.js';
import { setUpTestContext } from '../support/setUpTestContext.js';

const context = await setUpTestContext();

for (const resource of ['prospects', 'bookings']) {
  it(`redirects /open/${resource}/:id to the app`, async () => {
    const id = randomUUID();

    const { status, headers } = await createApiClient(context.server).get(
      `/open/${resource}/${id}`,
    );

    assert.deepEqual([status, headers.location], [302, `showlane://${resource}/${id}`]);
  });
}
