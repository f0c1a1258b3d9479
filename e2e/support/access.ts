import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PX = 44;

function layoutFaults(minTargetPx: number) {
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"]');
  const named = (element: Element) =>
    element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const faults = [];
  for (const control of document.querySelectorAll(
    'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < minTargetPx - 0.5)
      faults.push(`"${named(control)}" is ${Math.round(width)}×${Math.round(height)}`);
  }
  for (const text of document.querySelectorAll('[dir=auto]')) {
    const { left, right } = text.getBoundingClientRect();
    if (shown(text) && (left < -1 || right > innerWidth + 1) && !scrollsSideways(text))
      faults.push(`"${named(text)}" runs off the screen`);
  }
  return faults;
}

/** No axe finding, no target under 44 px, and no text off the side of the screen. */
export async function expectAccessible(page: Page, name = page.url()) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
  expect
    .soft([...findings, ...(await page.evaluate(layoutFaults, MIN_TARGET_PX))], name)
    .toEqual([]);
}

/** Scales reading text as a browser's or a phone's text size setting does. */
export function setTextScale(page: Page, percent: number) {
  return page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
}
