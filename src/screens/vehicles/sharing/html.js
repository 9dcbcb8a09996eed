import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup ? value.source : escapeHtml(value ?? '');
}

/** A template tag that escapes every interpolated value except the results of this tag. */
export function createMarkup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
