export interface Markup {
  readonly markup: string;
}

type Part = string | number | Markup | readonly Markup[];

function write(part: Part): string {
  if (typeof part !== 'object') return String(part).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'markup' in part ? part.markup : part.map(write).join('');
}

/** A template in which all text is escaped, so that a name can never become markup. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: literals }, ...parts.map(write)) };
}
