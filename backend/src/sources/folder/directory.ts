import { normalizeSymbol, symbolSchema } from '@stock-research/market/schemas';
import { readdirSync } from 'node:fs';

const SHARED_FILE = /^(?:(symbols|splits)\.(?:csv|txt)|(quotes|ipos|economic)\.json)$/i;
const SYMBOL_FILE = /^(.+?)(?:(?:\.(1m|5m))?\.(?:csv|txt)|\.(news|fundamentals|analysts|options)\.json)$/i;
const DATA_FILE = /^[^.~].*\.(csv|txt|json)$/i;

type SharedKind = 'symbols' | 'splits' | 'quotes' | 'ipos' | 'economic';
export type FileKind = SharedKind | 'daily' | '1m' | '5m' | 'news' | 'fundamentals' | 'analysts' | 'options';

/** File names by kind. More than one name is a conflict, such as `A.csv` beside `a.txt`. */
export type FileNames = Partial<Record<FileKind, string[]>>;

export interface Directory {
  shared: FileNames;
  bySymbol: Map<string, FileNames>;
  /** Data files whose name is no symbol. */
  misnamed: string[];
}

/** What a file of this name holds, and for which symbol. Null if the name is not one that is read. */
export function meaningOfName(name: string): { kind: FileKind; symbol?: string } | null {
  const shared = SHARED_FILE.exec(name);
  const [, stem = '', interval, list] = SYMBOL_FILE.exec(name) ?? [];
  const kind = (shared?.[1] ?? shared?.[2] ?? interval ?? list ?? 'daily').toLowerCase() as FileKind;
  const symbol = normalizeSymbol(stem);
  if (shared) return { kind };
  return symbolSchema.safeParse(symbol).success ? { kind, symbol } : null;
}

/** A file is only ever read by its name in this listing, never by a path made from a request. */
export function listDirectory(folder: string): Directory {
  const { shared, bySymbol, misnamed }: Directory = { shared: {}, bySymbol: new Map(), misnamed: [] };
  for (const name of readdirSync(folder).filter((entry) => DATA_FILE.test(entry))) {
    const { kind, symbol } = meaningOfName(name) ?? {};
    if (symbol && !bySymbol.has(symbol)) bySymbol.set(symbol, {});
    if (kind) ((symbol ? bySymbol.get(symbol)! : shared)[kind] ??= []).push(name);
    else misnamed.push(name);
  }
  return { shared, bySymbol, misnamed };
}
