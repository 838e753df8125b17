/** Accents, letters such as ø that have no plain form, and the mark for a lost one. */
const ACCENTS = /[\u0300-\u036f]|[\u00b4-\u02ff\uFFFD]/g;

/** Lower-case words of plain letters and digits, one space apart: `TOP_UP` and `topUp` are `top up`. */
export function plainWords(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The entries of a comma-separated list, each also as it reads once a wrong encoding has lost its accented letters. */
export function spellingsOf(list: string): string[] {
  const entries = list.split(',').map((entry) => entry.trim());
  return [...new Set(entries.flatMap((entry) => [entry, entry.replace(/[^ -~]/g, '')]))].filter(Boolean);
}

/** Finds any entry of a list in `plainWords`. An entry is whole words, unless `*` opens an end; `^` and `$` pin one. */
export function wordPattern(list: string): RegExp {
  const alternatives = spellingsOf(list).map((entry) => {
    const start = entry.startsWith('*') ? '' : entry.startsWith('^') ? '^' : '\\b';
    const end = entry.endsWith('*') ? '' : entry.endsWith('$') ? '$' : '\\b';
    return start + plainWords(entry).replaceAll(' ', ' ?') + end;
  });
  return new RegExp(alternatives.join('|'));
}
