/** A template tag that escapes every interpolated value, so that a user's text stays text. */

export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | Html[] | false;

function renderValue(value: HtmlValue): string {
  if (value === false) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** Nested fragments are inserted as they are, and `false` renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}
