import { PRIVACY_POLICY } from '@stock-research/market/privacyPolicy';

const STYLE = `:root{color-scheme:light dark}
body{font:16px/1.55 system-ui,sans-serif;max-width:40rem;margin:0 auto;padding:1.5rem}
h2{font-size:1.1rem;margin:1.75rem 0 .25rem}p{margin:.25rem 0}`;

function element(tag: string, text: string): string {
  return `<${tag}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tag}>`;
}

export function privacyPage(): string {
  const { title, summary, sections } = PRIVACY_POLICY;
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    element('title', title),
    element('style', STYLE),
    '<main>',
    element('h1', title),
    element('p', summary),
    ...sections.map(({ heading, text }) => element('h2', heading) + element('p', text)),
    '</main></html>',
  ].join('\n');
}
