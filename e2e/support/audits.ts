import axe from 'axe-core';

/** What axe finds against WCAG 2.2 AA. */
export async function accessViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    }),
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

/** Sets the browser's text size, as a user does in its settings, and reloads. */
export async function setTextSize(page, percent) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', {
    fontSizes: {standard: (16 * percent) / 100},
  });
  await page.reload();
}

/** Text that is cut short, or sticks out of the screen other than in a sideways scroller. */
export function clippedTexts(page) {
  return page.evaluate(() => {
    const scrollsSideways = element =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter(text => text.checkVisibility({opacityProperty: true}))
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        const halfLine = parseFloat(getComputedStyle(text).fontSize) / 2;
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          text.scrollHeight > text.clientHeight + halfLine ||
          ((left < -1 || right > window.innerWidth + 1) &&
            !scrollsSideways(text))
        );
      })
      .map(text => text.textContent);
  });
}
