import { MarketError } from '@stock-research/market/marketData';
import type { Cell, TableProblem } from '@stock-research/market/table/table';

const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_COLUMNS = 12;

/** Why a file cannot be read. Whoever opened the file adds its name. */
export class FileError extends Error {
  constructor(
    cause: string,
    readonly line?: number,
  ) {
    super(cause);
  }
}

export function unreadable(name: string, { message, line }: FileError): MarketError {
  return new MarketError('unreadableFile', `${name}${line ? `, line ${line}` : ''}: ${message}.`);
}

export function unlessUnreadable<Value>(read: () => Value, otherwise: Value): Value {
  try {
    return read();
  } catch (error) {
    if (error instanceof MarketError) return otherwise;
    throw error;
  }
}

/** Says what the system refused without the path, which is not for clients to know. */
export function asFileError(error: unknown): FileError {
  if (error instanceof FileError) return error;
  const { code } = error as NodeJS.ErrnoException;
  if (!code) throw error;
  return new FileError(`it cannot be opened (${code})`);
}

export function quoted(text: string): string {
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export function cellError({ text, line }: Cell, cause: string): FileError {
  return new FileError(`${quoted(text)} ${cause}`, line);
}

function missingColumnsError(missing: string[], found: string[]): FileError {
  const cause = `no header names a ${missing.join(' and a ')} column`;
  if (found.length === 0)
    return new FileError(`${cause}; cells must be separated by commas, semicolons or tabs`);
  const listed =
    found.slice(0, MAX_LISTED_COLUMNS).map(quoted).join(', ') +
    (found.length > MAX_LISTED_COLUMNS ? ', …' : '');
  const renames = missing.map(
    (name) => `the one that holds the ${name} to "${name[0]!.toUpperCase()}${name.slice(1)}"`,
  );
  return new FileError(`${cause}; of the columns ${listed}, rename ${renames.join(' and ')}`);
}

export function tableError(problem: TableProblem<string>): FileError {
  switch (problem.code) {
    case 'empty':
      return new FileError('the file is empty');
    case 'tooManyRows':
      return new FileError(`it has more than ${problem.limit} rows`);
    case 'missingColumns':
      return missingColumnsError(problem.columns, problem.found);
    case 'repeatedColumn':
      return new FileError(`two columns are headed ${quoted(problem.heading)}; keep one`, problem.line);
    case 'brokenQuotes':
      return new FileError('a quotation mark is not closed, or is not doubled inside a cell', problem.line);
  }
}

export function overflowError(line: number): FileError {
  return new FileError(
    'the row has more cells than the header; put quotes round a cell that holds a separator',
    line,
  );
}
