import { type Meaning, meaningOf } from '../vocabulary/actions';
import { wasCarriedOut } from '../vocabulary/statuses';
import type { RowCells } from './rowCells';

const MAX_LABEL_WORDS = 7;
const NAME_START_LENGTH = 12;
/** These say too little to stand against another cell of the row. */
const VAGUE: readonly (Meaning | undefined)[] = [undefined, 'trade', 'transfer', 'other', 'corporateAction'];
/** What a description may make of each. It is free text, and often only a name. */
const REFINEMENTS: Partial<Record<Meaning, readonly Meaning[]>> = {
  trade: ['buy', 'sell'],
  transfer: ['fee', 'deposit', 'withdraw'],
  other: ['fee', 'tax', 'interest', 'dividend'],
  corporateAction: ['split', 'rename'],
  bond: ['sell'],
  dividend: ['reinvest'],
};

export interface RowAction {
  /** The words that say what the row does, without its names and figures. Rows with one label have one meaning. */
  label: string;
  /** Undefined where the words are not known. */
  meaning: Meaning | undefined;
}

export const isTrade = ({ meaning }: RowAction): boolean =>
  meaning === 'buy' || meaning === 'sell' || meaning === 'trade';

/** `YOU BOUGHT ACME INC (ACME) (Cash)` is `YOU BOUGHT`. */
function withoutParticulars(text: string, names: string[]): string {
  let words = text.replace(/\s+/g, ' ');
  for (const name of names) {
    const at = name.length > 3 && name !== text ? words.indexOf(` ${name.slice(0, NAME_START_LENGTH)}`) : -1;
    if (at > 0 && meaningOf(words.slice(0, at))) words = words.slice(0, at);
  }
  const opening = words.replace(/^\S+\(\w{9,12}\)|\(.*?\)/g, '').replace(/[\s#:@$-]*\d.*$/, '');
  return opening.trim().split(/ +/, MAX_LABEL_WORDS).join(' ');
}

function actionIn(text: string, names: string[]): RowAction {
  const label = withoutParticulars(text, names);
  const meaning = meaningOf(label)?.meaning;
  const further = meaning ? undefined : meaningOf(text);
  return further ? { label: further.word, meaning: further.meaning } : { label: label || text, meaning };
}

function understand(
  actions: string[],
  description: string,
  names: string[],
  looksLikeTrade: boolean,
): RowAction {
  const stated = actions.map((text) => actionIn(text, [...names, description]));
  const action =
    stated.find(({ meaning }) => !VAGUE.includes(meaning)) ??
    stated.find(({ meaning }) => meaning) ??
    stated[0];
  if (!action) {
    const described = actionIn(description, names);
    const isBareTrade =
      looksLikeTrade && !['buy', 'sell', 'reinvest', 'split'].includes(described.meaning ?? '');
    return isBareTrade ? { label: '', meaning: 'trade' } : described;
  }
  const allowed = action.meaning && REFINEMENTS[action.meaning];
  if (action.meaning && !allowed) return action;
  if (!action.meaning && looksLikeTrade && /\d{4}/.test(actions.join()))
    return { label: '', meaning: 'trade' };
  const hint = meaningOf(allowed ? description : withoutParticulars(description, names));
  if (!hint || (allowed ? !allowed.includes(hint.meaning) : names.includes(description))) return action;
  return { label: `${action.label} · ${hint.word}`, meaning: hint.meaning };
}

/** The actions of one file. The same words come again and again, so each is worked out once. */
export class RowActions {
  private readonly known = new Map<string, RowAction>();

  of(cells: RowCells, looksLikeTrade: boolean): RowAction {
    const { title } = cells.layout;
    const actions = cells.texts('action');
    if (title) actions.push(title);
    const statuses = cells.texts('status');
    const name = cells.text('name');
    const description = cells.text('description') || (actions.length > 0 ? '' : cells.text('note') || name);
    const key = `${actions.join()}\t${statuses.join()}\t${name}\t${description.replace(/\d+/g, '0')}\t${looksLikeTrade}`;
    let action = this.known.get(key);
    if (!action) {
      // The rest of an order may be cancelled after a part was filled.
      const isFilled = looksLikeTrade && cells.layout.countsFills;
      const status = !isFilled && statuses.find((text) => wasCarriedOut(text) === false);
      action = status
        ? { label: status, meaning: 'nothing' }
        : understand(actions.map(clipped), clipped(description), [name], looksLikeTrade);
      this.known.set(key, action);
    }
    return action;
  }
}

const clipped = (text: string): string => text.slice(0, 300);
