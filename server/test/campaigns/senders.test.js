import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { startSmtpServer } from '../../../dev/fakes/startSmtpServer.js';
import { createEmailSender } from '../../src/senders/createEmailSender.js';
import { createSmsSender } from '../../src/senders/createSmsSender.js';

const PHONE = '+353850123456';
const EMAIL = { to: 'priya@example.com', subject: 'Hello', text: 'Hello' };

async function setUpSmsGateway(test, handleRequest) {
  const gateway = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  test.after(() => gateway.close());
  const smsGatewayUrl = `http://127.0.0.1:${gateway.address().port}/messages`;
  return { gateway, smsSender: createSmsSender({ smsGatewayUrl, smsGatewayToken: 'test-token' }) };
}

async function setUpSmtp(test, options) {
  const smtpServer = await startSmtpServer(options);
  const emailSender = createEmailSender({ smtpUrl: smtpServer.url, emailFrom: 'a@example.com' });
  test.after(() => {
    emailSender.close();
    return smtpServer.close();
  });
  return { smtpServer, emailSender };
}

describe('createSmsSender', () => {
  it('returns null without a gateway URL', () => {
    assert.equal(createSmsSender({}), null);
  });

  it('posts the message as JSON with the bearer token', async (test) => {
    const requests = [];
    const { smsSender } = await setUpSmsGateway(test, async (request, response) => {
      requests.push([request.method, request.headers.authorization, await json(request)]);
      response.end();
    });

    await smsSender.send(PHONE, 'Hello');

    assert.deepEqual(requests, [['POST', 'Bearer test-token', { to: PHONE, body: 'Hello' }]]);
  });

  it("returns the gateway's id", async (test) => {
    const { smsSender } = await setUpSmsGateway(test, (request, response) =>
      response.end('{"id":"SM1"}'),
    );

    assert.deepEqual(await smsSender.send(PHONE, 'Hello'), { providerId: 'SM1' });
  });

  for (const [status, reason] of [
    [302, 'rejected'],
    [400, 'rejected'],
    [429, 'unavailable'],
    [503, 'unavailable'],
  ]) {
    it(`reports status ${status} as ${reason}`, async (test) => {
      const { smsSender } = await setUpSmsGateway(test, (request, response) =>
        response.writeHead(status).end(),
      );

      await assert.rejects(smsSender.send(PHONE, 'Hello'), { reason });
    });
  }

  it('reports a refused connection as unavailable', async (test) => {
    const { gateway, smsSender } = await setUpSmsGateway(test);
    await once(gateway.close(), 'close');

    await assert.rejects(smsSender.send(PHONE, 'Hello'), { reason: 'unavailable' });
  });

  it('reports a connection lost after the request as unconfirmed', async (test) => {
    const { smsSender } = await setUpSmsGateway(test, (request) => request.socket.destroy());

    await assert.rejects(smsSender.send(PHONE, 'Hello'), { reason: 'unconfirmed' });
  });
});

describe('createEmailSender', () => {
  for (const [replyCode, reason] of [
    [451, 'unavailable'],
    [550, 'rejected'],
  ]) {
    it(`reports reply code ${replyCode} as ${reason}`, async (test) => {
      const { smtpServer, emailSender } = await setUpSmtp(test);
      smtpServer.rejections.set(EMAIL.to, replyCode);

      await assert.rejects(emailSender.send(EMAIL), { reason });
    });
  }

  it('reports a refused connection as unavailable', async (test) => {
    const { smtpServer, emailSender } = await setUpSmtp(test);
    await smtpServer.close();

    await assert.rejects(emailSender.send(EMAIL), { reason: 'unavailable' });
  });

  it('does not resend when the connection is lost after the message data', async (test) => {
    const { smtpServer, emailSender } = await setUpSmtp(test, {
      onMessage: () => smtpServer.dropConnections(),
    });

    await assert.rejects(emailSender.send(EMAIL), { reason: 'unconfirmed' });

    assert.equal(smtpServer.messages.length, 1);
  });
});
