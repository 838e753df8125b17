import { normalizeSymbol, symbolSchema } from '@stock-research/market/schemas';
import { readdirSync } from 'node:fs';

const SHARED_FILE = /^(?:(symbols)\.(?:csv|txt)|(quotes|ipos|economic)\.json)$/i;
const SYMBOL_FILE = /^(.+?)(?:(?:\.(1m|5m))?\.(?:csv|txt)|\.(news|fundamentals|analysts|options)\.json)$/i;
const DATA_FILE = /^[^.~].*\.(csv|txt|json)$/i;

type SharedKind = 'symbols' | 'quotes' | 'ipos' | 'economic';
export type FileKind = SharedKind | 'daily' | '1m' | '5m' | 'news' | 'fundamentals' | 'analysts' | 'options';

/** File names by kind. More than one name is a conflict, such as `A.csv` beside `a.txt`. */
export type FileNames = Partial<Record<FileKind, string[]>>;

export interface Directory {
  shared: FileNames;
  bySymbol: Map<string, FileNames>;
  /** Data files whose name is no symbol. */
  misnamed: string[];
}

/** A request's symbol is only ever a key into this listing, and never part of a path. */
export function listDirectory(folder: string): Directory {
  const directory: Directory = { shared: {}, bySymbol: new Map(), misnamed: [] };
  const add = (names: FileNames, kind: string, name: string): void => {
    (names[kind.toLowerCase() as FileKind] ??= []).push(name);
  };

  for (const name of readdirSync(folder).filter((entry) => DATA_FILE.test(entry))) {
    const shared = SHARED_FILE.exec(name);
    const [, stem = '', interval, list] = SYMBOL_FILE.exec(name) ?? [];
    const symbol = normalizeSymbol(stem);
    if (shared) {
      add(directory.shared, shared[1] ?? shared[2]!, name);
    } else if (symbolSchema.safeParse(symbol).success) {
      if (!directory.bySymbol.has(symbol)) directory.bySymbol.set(symbol, {});
      add(directory.bySymbol.get(symbol)!, interval ?? list ?? 'daily', name);
    } else {
      directory.misnamed.push(name);
    }
  }
  return directory;
}
