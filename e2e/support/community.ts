import type { Phone } from './Phone';

export async function openChallenges(phone: Phone, tab: 'Active' | 'Events' | 'Past' = 'Active') {
  await phone.openTab('Community');
  await phone.pressControl('See all challenges');
  await phone.pressControl(tab, 'radio');
}

/** Acts as a tap on a link in another app. */
export async function openLink(phone: Phone, url: string) {
  await phone.panel.getByLabel('Link', { exact: true }).fill(url);
  await phone.pressPanelButton('Open link');
}

/** Makes every further request hang or fail while the phone stays online, until the app restarts. */
export async function setServerFault(phone: Phone, fault: 'stalled' | 'unreachable') {
  await phone.page.evaluate((isStalled) => {
    window.device.networkMonitor.send = () =>
      isStalled ? new Promise(() => undefined) : Promise.reject(new TypeError('Network request failed'));
  }, fault === 'stalled');
}
