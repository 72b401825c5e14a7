/** Keeps mail in `messages` instead of sending it. */
export function createMemoryMailer() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
    },
  };
}
