// Each function here runs in the page, so it can use nothing from outside itself.

/** Controls that are small, hidden or have no role, and charts or drawings with no text equivalent. */
export function controlFaults() {
  const MIN_TARGET_PX = 44;
  const LARGEST_ICON_PX = 64;
  const CONTROLS =
    'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';
  const faults: string[] = [];
  const shown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const report = (element: Element, fault: string) =>
    faults.push(`"${element.ariaLabel ?? element.textContent.slice(0, 40)}" ${fault}`);

  for (const control of shown(CONTROLS)) {
    if (control.closest('[aria-hidden="true"]')) continue;
    const { width, height, left, right } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_PX - 0.5)
      report(control, `is ${Math.round(width)}×${Math.round(height)}`);
    if (left < -1 || right > innerWidth + 1) report(control, 'runs off the screen');
  }
  for (const pressable of shown('[tabindex="0"]'))
    if (getComputedStyle(pressable).cursor === 'pointer' && !pressable.matches(CONTROLS))
      report(pressable, 'has no role');
  for (const chart of shown('svg'))
    if (
      chart.getBoundingClientRect().width > LARGEST_ICON_PX &&
      !/\d|^Drawing of /.test(chart.closest('[role=img]')?.ariaLabel ?? '')
    )
      report(chart, 'is a chart with no figures in its label');
  return faults;
}

/** Text that leaves the screen or its box, is too small, is cut short, or is broken inside a word. */
export function textFaults() {
  /** A card's inner width on the narrowest phone. A wider word cannot help being broken. */
  const NARROWEST_CARD_PX = 248;
  const SMALLEST_PX = { tabBar: 11, elsewhere: 12 };
  const SLACK_PX = 1.5;
  const faults: string[] = [];
  const range = document.createRange();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  const brokenWords = (node: Node) =>
    [...node.textContent.matchAll(/\S+@\S+|[\p{L}\d]+(?:[:.]\d+)*/gu)].filter(
      ({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()];
        const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
        return new Set(pieces.map(({ top }) => top)).size > 1 && width < NARROWEST_CARD_PX;
      },
    );

  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const text = node.parentElement.closest('[dir=auto]');
    if (!text?.checkVisibility({ visibilityProperty: true })) continue;
    const report = (fault: string) => faults.push(`"${text.textContent.slice(0, 40)}" ${fault}`);
    const { left, right, width } = text.getBoundingClientRect();
    if (width === 0) continue;
    const sizePx = parseFloat(getComputedStyle(text).fontSize);
    if (sizePx < SMALLEST_PX[text.closest('[role=tablist]') ? 'tabBar' : 'elsewhere'])
      report(`is ${sizePx} px`);
    if (left < -SLACK_PX || right > innerWidth + SLACK_PX) report('runs off the screen');
    else if (right > text.parentElement.getBoundingClientRect().right + SLACK_PX)
      report('runs out of its box');
    if (
      getComputedStyle(text).overflow !== 'visible' &&
      Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight) >
        SLACK_PX
    )
      report('is cut short');
    for (const [word] of brokenWords(node)) report(`is broken inside "${word}"`);
  }
  return [...new Set(faults)];
}
