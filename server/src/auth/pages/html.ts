/** Text that is already safe to put in a page. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | Markup[] | string | false | undefined;

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes everything put into it, so that what people type stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)));
