import escapeHtml from 'escape-html';

/** Markup that is safe to send as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type Insert = Html | string | number | false | undefined;

function markupOf(insert: Insert): string {
  if (insert instanceof Html) return insert.markup;
  return insert === false || insert === undefined ? '' : escapeHtml(String(insert));
}

/** A template tag that escapes whatever is inserted, except other markup. */
export function html(parts: TemplateStringsArray, ...inserts: Insert[]): Html {
  return new Html(parts.map((part, index) => part + markupOf(inserts[index])).join(''));
}
