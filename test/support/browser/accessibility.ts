import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';

/** Runs the rules in `ruleIds`, or every rule by default. */
export async function findAxeViolations(page: Page, ruleIds?: string[]) {
  // By default AxeBuilder injects and compiles axe-core on every call.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const {violations} = await new AxeBuilder({
    page,
    axeSource: isInjected ? ';' : undefined,
  })
    .setLegacyMode()
    .options({resultTypes: ['violations'], runOnly: ruleIds})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

export function findSmallTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap(element => {
        // A press anywhere on its frame focuses a text field or toggles a switch.
        const frame = element.closest(
          '[data-testid=text-field-frame], [data-testid=switch-frame]',
        );
        const {width, height} = (frame ?? element).getBoundingClientRect();
        const isExposed =
          width > 0 && !element.closest('[aria-hidden=true], [inert]');
        const name = element.getAttribute('aria-label') ?? element.textContent;
        return isExposed && Math.round(Math.min(width, height)) < minSize
          ? [`${name}: ${width} x ${height}`]
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}
