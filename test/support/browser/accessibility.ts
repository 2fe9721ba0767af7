import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';

export async function findAxeViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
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
