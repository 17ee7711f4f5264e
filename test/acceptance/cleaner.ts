export { button } from '../support/gestures';

/** Screens that lie under the open one stay in the page. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const roomCard = (page) => page.getByRole('region', { name: 'Room card' });

/** Holds a tag to the phone, once a screen is reading. */
export async function tapTag(page, uid) {
  await page.waitForFunction(() => globalThis.standIns.nfc.reader.getState().onTag !== null);
  await page.evaluate((uid) => globalThis.standIns.nfc.tap(uid), uid);
}
