import type {Page} from '@playwright/test';

const FONT_SCALE = 2;

// react-native-web drops `maxFontSizeMultiplier` and `allowFontScaling`, so the
// app's caps are repeated here. The first matching selector applies.
const FONT_SCALES = [
  {selector: '[role=heading] *', scale: 1.3},
  {selector: '[role=tab] *', scale: 1.15},
  // The "New" badge on an entry's icon.
  {
    selector:
      '[role=button] > :first-child > :has(svg) + * > :only-child > :only-child',
    scale: 1.3,
  },
  // Avatar initials.
  {selector: '[aria-hidden=true] > :only-child', scale: 1},
  // The donut's centre.
  {selector: '[role=img] *', scale: 1.5},
  // The invite code and the entry form's amount.
  {selector: '[role=group]:has(+ [role=img]) > :last-child', scale: 1},
  {selector: 'input[placeholder="0"]', scale: 1},
  {selector: '*', scale: FONT_SCALE},
];

/** Resolves after the app has rendered the layouts for `fontScale`. */
function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(async scale => {
    window.tallypotDev.display.setFontScale(scale);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Returns a handle to a function that restores the sizes. */
function scaleFontSizes(page: Page) {
  return page.evaluateHandle(fontScales => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].map(
      element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontSize, lineHeight, cssText: element.style.cssText};
      },
    );
    for (const {element, fontSize, lineHeight} of texts) {
      const {scale} = fontScales.find(({selector}) =>
        element.matches(selector),
      )!;
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
    return () => {
      for (const {element, cssText} of texts) {
        element.style.cssText = cssText;
      }
    };
  }, FONT_SCALES);
}

/** Applies a phone's 200% text setting to layouts and text. Returns a function that reverts it. */
export async function enlargeText(page: Page) {
  await setFontScale(page, FONT_SCALE);
  const restoreFontSizes = await scaleFontSizes(page);
  return async () => {
    await restoreFontSizes.evaluate(restore => restore());
    await setFontScale(page, 1);
  };
}
