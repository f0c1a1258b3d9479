import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { type Page } from '@playwright/test';
import { ROOT } from '../scripts/run.js';
import {
  accessFaults,
  contrastFaults,
  followSystemTheme,
  setTextScale,
  showTheme,
} from './support/access';
import { expect, test } from './support/fixtures';
import { TOURS, walk } from './support/tours';

/**
 * The last is where a tour carries on. All of axe runs there, since small text needs the most
 * contrast; its one other rule that depends on size runs where most has to scroll.
 */
const SIZES = [
  { width: 320, height: 568, text: 200, axeRules: ['scrollable-region-focusable'] },
  { width: 390, height: 844, text: 200, axeRules: [] },
  { width: 320, height: 568, text: 100, axeRules: [] },
  { width: 390, height: 844, text: 100 },
];

async function faultsAtEachSize(page: Page) {
  const faults = [];
  for (const { width, height, text, axeRules } of SIZES) {
    await page.setViewportSize({ width, height });
    await setTextScale(page, text);
    for (const fault of await accessFaults(page, axeRules))
      faults.push(`${width} px, ${text}%: ${fault}`);
  }
  return faults;
}

async function faultsInEachTheme(page: Page) {
  await showTheme(page, 'dark');
  const inDark = await faultsAtEachSize(page);
  await showTheme(page, 'light');
  const inLight = await contrastFaults(page);
  return [...inDark, ...inLight.map((fault) => `light: ${fault}`)];
}

for (const [title, tour] of Object.entries(TOURS))
  test(`${title}: each view is accessible at 320 and 390 px, at 200% text and in both themes, and asks only our server`, async ({
    page,
    context,
    server,
  }) => {
    test.slow();
    const origins = new Set();
    context.on('request', (request) => {
      if (/^(http|ws)/.test(request.url())) origins.add(new URL(request.url()).origin);
    });
    await followSystemTheme(page);
    await walk(tour, page, server, async (name) =>
      expect.soft(await faultsInEachTheme(page), name).toEqual([]),
    );
    expect([...origins]).toEqual([server.url]);
  });

test('Space works a tab, a checkbox, a radio and a switch', async ({ page, newAccount }) => {
  await (await newAccount()).open(page);
  await page.getByRole('tab', { name: 'Generate' }).press('Space');
  const sled = page.getByRole('checkbox', { name: 'Sled', exact: true });
  await sled.press('Space');
  await expect(sled).not.toBeChecked();
  await page.goto('/settings');
  for (const control of [
    page.getByRole('radio', { name: 'Miles' }),
    page.getByRole('switch').first(),
  ]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('every route is on a tour', () => {
  const routes = readdirSync(join(ROOT, 'frontend/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll(sep, '/').replace('.tsx', ''));
  const toured = Object.values(TOURS).flatMap(({ stops }) =>
    stops({ page: undefined, server: undefined }).map(([, route]) => route),
  );
  expect(new Set(toured)).toEqual(new Set(routes));
});

test('the checks find each kind of fault on a page made to have them', async ({ page }) => {
  await page.setContent(`<main style="font: 16px sans-serif">
    <button style="width: 30px; height: 30px"></button>
    <div tabindex="0" style="cursor: pointer">Tap</div>
    <svg width="200" height="50"></svg>
    <div dir="auto" style="width: 500px">Wide</div>
    <div style="width: 50px"><div dir="auto" style="width: 90px">Spilt</div></div>
    <div dir="auto" style="width: 20px; overflow: hidden">Clipped</div>
    <div dir="auto" style="width: 40px; overflow-wrap: anywhere">Kettlebell</div>
    <p style="color: #bbb">Faint</p>
  </main>`);
  expect(await contrastFaults(page)).toEqual([expect.stringMatching(/^color-contrast.*Faint/)]);
  expect(await accessFaults(page, ['button-name'])).toEqual([
    expect.stringMatching(/^button-name/),
    '"" is 30×30',
    '"Tap" has no role',
    '"" is a chart with no figures in its label',
    '"Wide" runs off the screen',
    '"Spilt" runs out of its box',
    '"Clipped" is cut short',
    '"Kettlebell" is broken inside "Kettlebell"',
  ]);
});
