import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PHONE_MODEL, type Phone } from './Phone';

const OUTPUT_DIRECTORY = process.env.SCREENS_DIRECTORY ?? 'build/screens';
const SQUARE_CORNERS_STYLE = '#phone { border-radius: 0 !important }';
const MAX_EXTRA_HEIGHT_PX = 2400;

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

async function listSeriousViolations(page: Page, selector: string): Promise<string[]> {
  if (!(await page.evaluate(() => window.axe !== undefined))) await page.evaluate(axe.source);
  const results = await page.evaluate(
    // A phone is used by touch and VoiceOver, so the browser's keyboard focus rules do not apply.
    (context) =>
      window.axe?.run(context, {
        resultTypes: ['violations'],
        rules: { 'scrollable-region-focusable': { enabled: false }, 'aria-hidden-focus': { enabled: false } },
      }),
    selector,
  );
  return (results?.violations ?? [])
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary ?? ''} ${node.html.slice(0, 200)}`),
    );
}

/** A new size or color scheme reaches React in the next frames, and the map then draws itself again. */
async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
  await expect(page.locator('[data-loading]')).toHaveCount(0);
}

async function captureElement(page: Page, selector: string, name: string) {
  await page.evaluate(() => document.fonts.ready);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    expect
      .soft(await listSeriousViolations(page, selector), `accessibility of ${name} in ${colorScheme}`)
      .toEqual([]);
    await page.locator(selector).screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}--${colorScheme}.png`,
      style: SQUARE_CORNERS_STYLE,
    });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Dispatched clicks leave the focus in the screen's text field. */
async function setModelAndToggleLargeText(phone: Phone, model: string) {
  await phone.panel.getByLabel(model, { exact: true }).dispatchEvent('click');
  await phone.panel.getByLabel('200% text').dispatchEvent('click');
  await waitForRendering(phone.page);
}

/** Lengthens the phone by what its visible scroll view hides. Returns the function that restores the phone. */
function extendToContentHeight(phone: Phone) {
  return phone.screen.evaluateHandle((screen, maxExtraHeightPx) => {
    const scrollViews = [...screen.querySelectorAll('div')]
      .filter(
        (element) =>
          element.clientHeight > 0 &&
          !element.closest('[aria-hidden=true]') &&
          getComputedStyle(element).overflowY === 'auto',
      )
      .map((element) => ({ element, hiddenHeight: element.scrollHeight - element.clientHeight }));
    const extraHeight = Math.max(0, ...scrollViews.map(({ hiddenHeight }) => hiddenHeight));
    screen.style.minHeight = `${screen.clientHeight + Math.min(extraHeight, maxExtraHeightPx)}px`;
    return () => screen.style.removeProperty('min-height');
  }, MAX_EXTRA_HEIGHT_PX);
}

/** The hardest layout: the smallest phone at 200% text size, with everything that scrolls in view. */
async function captureLargeText(phone: Phone, name: string) {
  const restoreScrollPositions = await phone.screen.evaluateHandle((screen) => {
    const positions = [...screen.querySelectorAll('div')].map((element) => ({
      element,
      top: element.scrollTop,
    }));
    return () => positions.forEach(({ element, top }) => (element.scrollTop = top));
  });
  await setModelAndToggleLargeText(phone, 'small');
  const restoreHeight = await extendToContentHeight(phone);
  await waitForRendering(phone.page);
  await phone.screen.screenshot({
    path: `${OUTPUT_DIRECTORY}/large-text/${name}.png`,
    style: SQUARE_CORNERS_STYLE,
  });
  await restoreHeight.evaluate((restore) => restore());
  await setModelAndToggleLargeText(phone, PHONE_MODEL);
  await restoreScrollPositions.evaluate((restore) => restore());
}

/** Writes the phone's screen in light, in dark and with large text, and checks it for serious accessibility findings. */
export async function captureScreen(phone: Phone, screenName: string, stateName: string) {
  await captureElement(phone.page, '#phone', `${screenName}--${stateName}`);
  await captureLargeText(phone, `${screenName}--${stateName}`);
}

/** Captures a screen while its first read of the database stalls, and after that read fails. Then retries it. */
export async function captureLoadingAndError(
  phone: Phone,
  screenName: string,
  openScreen: () => Promise<void>,
) {
  await phone.page.evaluate(() => window.device.databaseStorage.setReadMode('stalled'));
  await openScreen();
  await phone.getControl('Loading', 'progressbar').first().waitFor();
  await captureScreen(phone, screenName, 'loading');

  await phone.page.evaluate(() => window.device.databaseStorage.setReadMode('failing'));
  await phone.getControl('Try again').waitFor();
  await captureScreen(phone, screenName, 'error');

  await phone.page.evaluate(() => window.device.databaseStorage.setReadMode('normal'));
  await phone.pressControl('Try again');
  await expect(phone.getControl('Try again')).toHaveCount(0);
}

/** The same for one of the server's public pages or emails. */
export function capturePage(page: Page, pageName: string, stateName: string) {
  return captureElement(page, 'html', `${pageName}--${stateName}`);
}
