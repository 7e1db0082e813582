import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = process.env.SCREENS_DIRECTORY ?? 'build/screens';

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

async function captureElement(page: Page, selector: string, name: string) {
  await page.evaluate(() => document.fonts.ready);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // The map redraws after a change of color scheme.
    await expect(page.locator('[data-loading]')).toHaveCount(0);
    expect
      .soft(await listSeriousViolations(page, selector), `accessibility of ${name} in ${colorScheme}`)
      .toEqual([]);
    await page.locator(selector).screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}--${colorScheme}.png`,
      style: '#phone { border-radius: 0 !important }',
    });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Writes the phone's screen in light and dark, and checks both for serious accessibility findings. */
export function captureScreen(phone: Phone, screenName: string, stateName: string) {
  return captureElement(phone.page, '#phone', `${screenName}--${stateName}`);
}

/** The same for one of the server's public pages or emails. */
export function capturePage(page: Page, pageName: string, stateName: string) {
  return captureElement(page, 'html', `${pageName}--${stateName}`);
}
