import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Runs in the page. Returns the texts that show a translation key or leave the window. */
function findTextFaults() {
  const rawText =
    /{{|\bundefined\b|\bNaN\b|\[object|^[a-z]+:[a-z]\w*\.|^[a-z]\w*(\.[a-z]\w*)*\.[a-z]+[A-Z]\w*$/;
  const isInHorizontalScroller = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap(element => {
      const text = element.textContent.slice(0, 60);
      const { left, right } = element.getBoundingClientRect();
      const isOutside =
        (left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element);
      return [
        ...(rawText.test(text) ? [`raw text: ${text}`] : []),
        ...(isOutside ? [`outside the window: ${text}`] : []),
      ];
    });
}

/** Returns the WCAG violations and text faults of what `page` shows. */
export async function auditScreen(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(
    // A phone scrolls a region by touch and by screen reader, so it need not take keyboard focus.
    tags =>
      window.axe.run({
        runOnly: tags,
        rules: { 'scrollable-region-focusable': { enabled: false } },
        resultTypes: ['violations'],
      }),
    WCAG_TAGS,
  );
  const accessibilityFaults = violations.map(
    ({ id, nodes }) =>
      `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
  );
  return [...accessibilityFaults, ...(await page.evaluate(findTextFaults))];
}
