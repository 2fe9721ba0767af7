import type {Page} from '@playwright/test';

function findClippedLabels(page: Page) {
  return page.locator('[dir=auto]:not(input, textarea)').evaluateAll(texts => {
    const TOLERANCE_PX = 3;
    const AXES = [
      {overflow: 'overflowX', start: 'left', end: 'right'},
      {overflow: 'overflowY', start: 'top', end: 'bottom'},
    ] as const;

    // A whole line's bounds would include its trailing space, which may overflow.
    function getWordBounds(text: Element) {
      return [...text.childNodes]
        .filter(node => node instanceof Text)
        .flatMap(node =>
          [...node.data.matchAll(/\S+/g)].map(match => {
            const range = document.createRange();
            range.setStart(node, match.index);
            range.setEnd(node, match.index + match[0].length);
            return range.getBoundingClientRect();
          }),
        );
    }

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
      const clipBounds = container.getBoundingClientRect();
      return getWordBounds(text).some(
        bounds =>
          bounds[axis.start] < clipBounds[axis.start] - TOLERANCE_PX ||
          bounds[axis.end] > clipBounds[axis.end] + TOLERANCE_PX,
      );
    }

    return texts
      .filter(text => !text.closest('[aria-hidden=true]'))
      .filter(text => AXES.some(axis => isClipped(text, axis)))
      .map(text => text.textContent);
  });
}

function findClippedPlaceholders(page: Page) {
  return page
    .locator(':placeholder-shown')
    .filter({visible: true})
    .evaluateAll((inputs: HTMLInputElement[]) =>
      inputs
        .filter(input => {
          // Only a value has a scroll size.
          input.value = input.placeholder;
          const isClipped =
            input.scrollWidth > input.clientWidth ||
            input.scrollHeight > input.clientHeight;
          input.value = '';
          return isClipped;
        })
        .map(input => input.placeholder),
    );
}

/** Returns each text that is cut off where no scrolling can reveal it. */
export async function findClippedTexts(page: Page) {
  return [
    ...(await findClippedLabels(page)),
    ...(await findClippedPlaceholders(page)),
  ];
}
