import { createJsonStorage } from './createJsonStorage';

/** Keeps the tokens in the secure store, and the profile, which is too large for it, beside it. */
export function createCredentialStore({ tokenStore, storage }) {
  const secureValues = createJsonStorage(tokenStore, 'session.');
  const plainValues = createJsonStorage(storage, 'session.');

  return {
    async readCredentials() {
      const tokens = await secureValues.readValue('tokens');
      const user = await plainValues.readValue('user');
      return tokens && user ? { tokens, user } : null;
    },
    writeTokens: (tokens) => secureValues.writeValue('tokens', tokens),
    writeUser: (user) => plainValues.writeValue('user', user),
    async clearCredentials() {
      await plainValues.removeValue('user');
      await secureValues.removeValue('tokens');
    },
  };
}
