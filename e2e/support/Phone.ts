import type { Locator, Page } from '@playwright/test';

export const PHONE_MODEL = process.env.PHONE_MODEL ?? 'regular';

/** One simulated phone: the app's screen and the device panel beside it. */
export class Phone {
  readonly screen: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.screen = page.locator('#phone');
    this.panel = page.locator('#device-panel');
  }

  /** Visible text only: the screens below the current one stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text).filter({ visible: true });
  }

  /** A string matches the whole accessible name. */
  getControl(name: string | RegExp, role: Parameters<Locator['getByRole']>[0] = 'button'): Locator {
    return this.screen.getByRole(role, { name, exact: true });
  }

  async pressControl(name: string | RegExp, role?: Parameters<Locator['getByRole']>[0]) {
    await this.getControl(name, role).click();
  }

  async pressDialogButton(name: string) {
    await this.screen.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async pressPanelButton(name: string) {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.screen.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async openTab(name: 'Timeline' | 'Plans' | 'Record' | 'Horses' | 'Community') {
    await this.pressControl(name, 'tab');
  }

  /** Presses the navigation bar's back button. */
  async goBack() {
    await this.screen.getByLabel(/back$/i).filter({ visible: true }).last().click();
  }

  async setAirplaneMode(isOn: boolean) {
    await this.panel.getByLabel('Airplane mode').setChecked(isOn);
  }

  /** Sets the phone's and the server's clocks to a London time, such as 2027-05-20T09:00. */
  async setDate(localTime: string) {
    await this.panel.getByLabel('Date and time').fill(localTime);
    await this.pressPanelButton('Set date');
    await this.panel.getByRole('button', { name: 'Set date', disabled: false }).waitFor();
  }

  /** Returns the app to the foreground, which starts a sync. */
  async returnToForeground() {
    await this.page.evaluate(() => window.device.appLifecycle.setInForeground(true));
  }

  async restartApp() {
    await this.page.reload();
  }
}
