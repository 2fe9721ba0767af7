import {expect, test, type Page} from '@playwright/test';
import {
  findAxeViolations,
  findSmallTargets,
} from '../support/browser/accessibility';

const OUTPUT_DIRECTORY = '.cache/screenshots';
const SMALL_VIEWPORT = {width: 320, height: 640};
const DEFAULT_VIEWPORT = {width: 390, height: 844};

// Lists and charts measure themselves over several frames after a resize.
const LAYOUT_SETTLE_MS = 250;

/** Doubles text as a phone's setting would, except where the app caps the scale. */
function doubleTextSize(page: Page) {
  return page.evaluateHandle(() => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto]'),
    ].filter(
      element => !element.closest('[role=heading], [role=tab], [role=img]'),
    );
    const originalStyles = elements.map(element => element.style.cssText);
    const sizes = elements.map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      };
    });
    elements.forEach((element, index) =>
      Object.assign(element.style, sizes[index]),
    );
    return () =>
      elements.forEach((element, index) => {
        element.style.cssText = originalStyles[index];
      });
  });
}

/**
 * Saves `<name>-<theme>-<width>.png` for both themes and widths, and
 * `<name>-large-text.png`, under `.cache/screenshots/<locale>`. Fails the test
 * on a serious axe-core violation or a small touch target.
 */
export async function captureScreen(page: Page, name: string) {
  async function saveImage(variant: string) {
    const {locale} = test.info().project.use;
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${locale}/${name}-${variant}.png`,
    });
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await saveImage(`${colorScheme}-${viewport.width}`);
    }
    expect
      .soft(await findAxeViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
  expect
    .soft(await findSmallTargets(page), `${name}, touch targets`)
    .toEqual([]);

  const restoreTextSize = await doubleTextSize(page);
  await saveImage('large-text');
  await restoreTextSize.evaluate(restore => restore());
}
