/** Records the browser's own notifications as the page raises them. */
export async function watchNotifications(page) {
  await page.evaluate(() => {
    globalThis.raised = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.raised.push(this);
      }
    };
  });
  return {
    shown: () =>
      page.evaluate(() => globalThis.raised.map(({ title, body }) => `${title}: ${body}`)),
    tapLatest: () =>
      page.evaluate(() => globalThis.raised.at(-1).dispatchEvent(new Event('click'))),
  };
}
