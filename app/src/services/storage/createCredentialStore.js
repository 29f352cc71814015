import { createJsonStorage } from './createJsonStorage';

/** Keeps the tokens in the secure store, and the profile, which is too large for it, beside it. */
export function createCredentialStore({ tokenStore, storage }) {
  const secureValues = createJsonStorage(tokenStore, 'session.');
  const plainValues = createJsonStorage(storage, 'session.');
  const writeTokens = (tokens) => secureValues.writeValue('tokens', tokens);
  const writeUser = (user) => plainValues.writeValue('user', user);

  return {
    writeTokens,
    writeUser,
    async readCredentials() {
      const tokens = await secureValues.readValue('tokens');
      const user = await plainValues.readValue('user');
      return tokens && user ? { tokens, user } : null;
    },
    // In this order, an interruption never pairs one user's profile with another's tokens.
    async writeCredentials({ tokens, user }) {
      await plainValues.removeValue('user');
      await writeTokens(tokens);
      await writeUser(user);
    },
    async clearCredentials() {
      await plainValues.removeValue('user');
      await secureValues.removeValue('tokens');
    },
  };
}
