import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { controlFaults, textFaults } from './layoutFaults';

async function axeFindings(page: Page, rules?: string[]) {
  // The app has no frames, so axe needs no second page to join their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** What axe finds, by all its rules or those given, and what the page's own layout shows. */
export async function accessFaults(page: Page, axeRules?: string[]) {
  return [
    ...(axeRules?.length === 0 ? [] : await axeFindings(page, axeRules)),
    ...(await page.evaluate(controlFaults)),
    ...(await page.evaluate(textFaults)),
  ];
}

export const contrastFaults = (page: Page) => axeFindings(page, ['color-contrast']);

export async function expectAccessible(page: Page, name = page.url()) {
  expect.soft(await accessFaults(page), name).toEqual([]);
}

/** Lets a test change the app's theme with `showTheme`. Call it before opening the app. */
export function followSystemTheme(page: Page) {
  const stored = JSON.stringify({ state: { choice: 'system' }, version: 0 });
  return page.addInitScript((text) => localStorage.setItem('theme', text), stored);
}

export async function showTheme(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

/** Scales reading text as a browser's or a phone's text size setting does. */
export function setTextScale(page: Page, percent: number) {
  return page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
}
