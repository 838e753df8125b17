import type { History, Quote } from '@stock-research/market/schemas';
import type { Records } from '@/lib/records/collections';
import { answerHistory, answerQuote, type Statement, statementsBySymbol } from '@/lib/splits/answers';
import { getRecords, useRecords } from '@/store/records';

// The cache holds what the source said. The investor's answers about splits are applied on the way out, here.

export type Statements = ReadonlyMap<string, readonly Statement[]>;

let latest: { records?: Records; text?: string; statements: Statements } = { statements: new Map() };

/** The same object until a statement changes, so that an ordinary save makes no history new. */
function statementsOf(records: Records): Statements {
  if (latest.records === records) return latest.statements;
  const statements = statementsBySymbol(records);
  const text = JSON.stringify([...statements]);
  latest = { records, text, statements: text === latest.text ? latest.statements : statements };
  return latest.statements;
}

export const getStatedSplits = (): Statements => statementsOf(getRecords());
export const useStatedSplits = (): Statements => useRecords(statementsOf);

function remembering<Reply extends { symbol: string }>(
  answer: (reply: Reply, statements?: readonly Statement[]) => Reply,
): (reply: Reply, statements?: Statements) => Reply {
  const results = new WeakMap<Reply, { text: string; answered: Reply }>();
  return (reply, statements = getStatedSplits()) => {
    const own = statements.get(reply.symbol);
    if (!own) return reply;
    const text = JSON.stringify(own);
    if (results.get(reply)?.text !== text) results.set(reply, { text, answered: answer(reply, own) });
    return results.get(reply)!.answered;
  };
}

export const answeredHistory = remembering<History>(answerHistory);
export const answeredQuote = remembering<Quote>(answerQuote);
