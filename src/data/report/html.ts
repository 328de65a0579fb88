const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Markup {
  source: string;
}

type Part = string | number | Markup | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object'
    ? part.source
    : String(part).replace(/[&<>"']/g, (mark) => ENTITIES[mark] ?? '');
}

/** Escapes every value that is not itself markup, so that names and notes stay text. */
export const markup = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: strings.map((text, index) => text + render(parts[index] ?? '')).join(''),
});
