import {expect, test, type Locator, type Page} from '@playwright/test';
import {
  findAxeViolations,
  findSmallTargets,
} from '../support/browser/accessibility';
import {enlargeText} from './enlargeText';
import {findClippedTexts} from './findClippedTexts';

const OUTPUT_DIRECTORY = '.cache/screenshots';
const SMALL_VIEWPORT = {width: 320, height: 640};
const DEFAULT_VIEWPORT = {width: 390, height: 844};

// Lists and charts measure themselves over several frames after a resize.
const LAYOUT_SETTLE_MS = 250;

/**
 * Saves `<name>-<theme>-<width>.png` for both themes and widths, and
 * `<name>-large-text.png`, under `.cache/screenshots/<locale>`. Fails the test
 * on a serious axe-core violation, a small touch target or clipped large text.
 * `scrollTarget` is scrolled into view for each image.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
) {
  async function saveImage(variant: string) {
    const {locale} = test.info().project.use;
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await scrollTarget?.scrollIntoViewIfNeeded();
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${locale}/${name}-${variant}.png`,
      // Completes the colour transitions that a change of theme starts.
      animations: 'disabled',
    });
  }

  function expectNoFindings(findings: string[], variant: string) {
    expect.soft(findings, `${name}-${variant}`).toEqual([]);
  }

  // A phone has no hover state.
  await page.mouse.move(0, 0);

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveImage('light-320');
  await page.emulateMedia({colorScheme: 'dark'});
  await saveImage('dark-320');
  expectNoFindings(await findSmallTargets(page), 'dark-320');

  await page.setViewportSize(DEFAULT_VIEWPORT);
  await saveImage('dark-390');
  // Contrast is the only rule that depends on the theme.
  expectNoFindings(
    await findAxeViolations(page, ['color-contrast']),
    'dark-390',
  );
  await page.emulateMedia({colorScheme: 'light'});
  await saveImage('light-390');
  expectNoFindings(await findAxeViolations(page), 'light-390');
  expectNoFindings(await findSmallTargets(page), 'light-390');

  const restoreTextSize = await enlargeText(page);
  await saveImage('large-text');
  expectNoFindings(await findClippedTexts(page), 'large-text');
  await restoreTextSize();
}

export async function captureWhenVisible(
  page: Page,
  text: string,
  name: string,
) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name);
}
