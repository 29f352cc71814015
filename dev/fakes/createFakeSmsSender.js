/** An SmsSender that records `messages`. While `failure` holds an error, `send` rejects with it. */
export function createFakeSmsSender({ onMessage } = {}) {
  return {
    messages: [],
    failure: null,
    async send(to, body) {
      if (this.failure) throw this.failure;
      this.messages.push({ to, body });
      onMessage?.({ to, body });
      return { providerId: `fake-sms-${this.messages.length}` };
    },
  };
}
