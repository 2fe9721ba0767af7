import type {Page} from '@playwright/test';

/** Returns each text that is cut off where no scrolling can reveal it. */
export function findClippedTexts(page: Page) {
  return page.locator('[dir=auto]:not(input, textarea)').evaluateAll(texts => {
    const TOLERANCE_PX = 3;
    const AXES = [
      {overflow: 'overflowX', start: 'left', end: 'right'},
      {overflow: 'overflowY', start: 'top', end: 'bottom'},
    ] as const;

    function isClipped(text: Element, axis: (typeof AXES)[number]) {
      let container = text;
      while (
        container.parentElement &&
        getComputedStyle(container)[axis.overflow] === 'visible'
      ) {
        container = container.parentElement;
      }
      if (getComputedStyle(container)[axis.overflow] === 'auto') {
        return false;
      }
      const range = document.createRange();
      range.selectNodeContents(text);
      const textBounds = range.getBoundingClientRect();
      const clipBounds = container.getBoundingClientRect();
      return (
        textBounds[axis.start] < clipBounds[axis.start] - TOLERANCE_PX ||
        textBounds[axis.end] > clipBounds[axis.end] + TOLERANCE_PX
      );
    }

    return texts
      .filter(text => text.textContent && !text.closest('[aria-hidden=true]'))
      .filter(text => AXES.some(axis => isClipped(text, axis)))
      .map(text => `clipped: ${text.textContent}`);
  });
}
