import { PENCE, type History } from '@stock-research/market/schemas';
import { rescaled } from '../prices/numbers';
import type { Source } from './source';

const pounds = (pence: number): number => rescaled(pence, 0.01);

function withPounds<Item>(item: Item, fields: readonly (keyof Item)[]): Item {
  const converted = fields.flatMap((field) => {
    const value = item[field];
    return typeof value === 'number' ? [[field, pounds(value)]] : [];
  });
  return { ...item, ...Object.fromEntries(converted) };
}

function priced<Item extends { currency: string }>(items: Item[], fields: readonly (keyof Item)[]): Item[] {
  return items.map((item) =>
    item.currency === PENCE ? { ...withPounds(item, fields), currency: 'GBP' } : item,
  );
}

function historyInPounds(history: History): History {
  if (history.currency !== PENCE) return history;
  return {
    ...history,
    currency: 'GBP',
    close: history.close.map(pounds),
    adjClose: history.adjClose?.map(pounds) ?? null,
    dividends: history.dividends?.map((dividend) => withPounds(dividend, ['amount'])) ?? null,
  };
}

/** Turns every price of a symbol quoted in pence into pounds. `currencyOf` is for replies that name none. */
export function inPounds(
  source: Source,
  currencyOf: (symbol: string) => Promise<string | undefined>,
): Source {
  function converting<Query extends { symbol: string }, Reply>(
    call: (query: Query) => Promise<Reply>,
    convert: (reply: Reply) => Reply,
  ): (query: Query) => Promise<Reply> {
    return async (query) => {
      const [reply, currency] = await Promise.all([call(query), currencyOf(query.symbol)]);
      return currency === PENCE ? convert(reply) : reply;
    };
  }

  return {
    ...source,
    quote: async (query) => priced(await source.quote(query), ['price', 'change', 'dayHigh', 'dayLow']),
    search: async (query) => priced(await source.search(query), []),
    ipos: async (query) => priced(await source.ipos(query), ['priceLow', 'priceHigh']),
    history: async (query) => historyInPounds(await source.history(query)),
    bars: converting(source.bars, (bars) => bars.map((bar) => withPounds(bar, ['o', 'h', 'l', 'c']))),
    analysts: converting(source.analysts, (ratings) =>
      ratings.map((rating) => withPounds(rating, ['priceTarget'])),
    ),
    fundamentals: converting(source.fundamentals, (figures) =>
      figures.map((figure) => withPounds(figure, figure.unit === 'money' ? ['value'] : [])),
    ),
    options: converting(source.options, ({ expiries, contracts }) => ({
      expiries,
      contracts: contracts.map((contract) => withPounds(contract, ['strike', 'bid', 'ask', 'last'])),
    })),
  };
}
