import {savePlace} from './places.ts';
import {startTrial} from './pro.ts';
import {button, openApp} from './steps.ts';
import {openTab} from './tabs.ts';

/** A headless browser has no tray, so its notifications are collected in `window.tray`. */
const collectNotifications = (page, answer) =>
  page.addInitScript(`
    window.tray = [];
    window.Notification = class {
      static permission = sessionStorage.permission ?? 'default';
      static requestPermission = async () =>
        (this.permission = sessionStorage.permission = '${answer}');
      constructor(title, {body}) {
        tray.push(Object.assign(this, {title, body}));
      }
      close() {
        tray = tray.filter(each => each !== this);
      }
    };
  `);

export const notifications = page =>
  page.evaluate('tray.map(({title, body}) => `${title}: ${body}`)');

/** From a fresh install to the Alerts tab, with a trial and a checked area around "My block". */
export async function watchMyBlock(page, city, permission = 'granted') {
  await collectNotifications(page, permission);
  await openApp(page, city);
  await startTrial(page);
  await savePlace(page, 'My block');
  await openTab(page, 'Alerts');
  await button(page, 'Add a watch area').click();
  await button(page, 'Save').click();
  await page.getByText(/^Last checked/).waitFor();
}

/** Needs `page.clock.install()` before the app opens. */
export const awaitNextCheck = page => page.clock.fastForward('01:05:00');
