import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | undefined | HtmlContent[];

function toMarkup(content: HtmlContent = ''): string {
  if (Array.isArray(content)) {
    return content.map(toMarkup).join('');
  }
  return typeof content === 'string' ? escapeHtml(content) : content.markup;
}

/** A template tag that escapes every interpolated string. Nested `Html` stays markup. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlContent[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + toMarkup(values[index]))
      .join(''),
  };
}

/** Keeps right-to-left `text` from reordering the text around it. */
export function isolateText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}
