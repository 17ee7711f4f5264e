/** Stands in for a mailer or an SMS sender. Set `mode` to 'failing' or 'hanging' to break it. */
export function createTestChannel() {
  const hung = [];
  return {
    sent: [],
    mode: 'working',
    async send(message) {
      if (this.mode === 'failing') throw new Error('The channel refused the message');
      if (this.mode === 'hanging') await new Promise((_, reject) => hung.push(reject));
      this.sent.push(message);
    },
    sentTo(address) {
      return this.sent.filter(({ to }) => to === address);
    },
    mend() {
      this.mode = 'working';
      hung.splice(0).forEach((reject) => reject(new Error('The connection was reset')));
    },
  };
}
