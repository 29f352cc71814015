import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readProductionConfig } from '../../src/readProductionConfig.js';
import { buildProductionEnvironment } from '../support/productionProcess.js';

const readConfigWith = (variables) => readProductionConfig(buildProductionEnvironment(variables));

describe('readProductionConfig', () => {
  for (const [description, variables, expectedMessage] of [
    ['a missing secret', { TOKEN_SECRET: '' }, /TOKEN_SECRET must/],
    ['a short secret', { TOKEN_SECRET: 'Zx81kQ' }, /TOKEN_SECRET must/],
    ['a secret of few characters', { TOKEN_SECRET: `${'a'.repeat(63)}b` }, /too weak/],
    ['a repeating secret', { TOKEN_SECRET: '0123456789abcdef'.repeat(2) }, /too weak/],
    ['a placeholder secret', { TOKEN_SECRET: 'please-change-me-before-going-live' }, /too weak/],
    ['a missing database', { DATABASE_URL: undefined }, /DATABASE_URL must/],
    ['an unencrypted public URL', { PUBLIC_URL: 'http://api.showlane.test' }, /PUBLIC_URL must/],
    ['SMTP without a sender', { SMTP_URL: 'smtp://mail.showlane.test' }, /EMAIL_FROM must/],
    ['an SMS gateway without a token', { SMS_GATEWAY_URL: 'https://sms.test' }, /GATEWAY_TOKEN/],
    ['trusting every proxy', { TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES must/],
    ['an unknown country', { COUNTRY: 'UK' }, /COUNTRY must/],
    ['a partial app version', { MINIMUM_APP_VERSION: '2' }, /MINIMUM_APP_VERSION must/],
  ]) {
    it(`refuses ${description}`, () => {
      assert.throws(() => readConfigWith(variables), expectedMessage);
    });
  }

  it('reads an empty optional variable as unset', () => {
    assert.equal(readConfigWith({ PORT: '' }).port, 3000);
  });

  it('drops a trailing slash from PUBLIC_URL', () => {
    const { publicUrl } = readConfigWith({ PUBLIC_URL: 'https://showlane.test/api/' });

    assert.equal(publicUrl, 'https://showlane.test/api');
  });
});
