import {
  analystRatingSchema,
  economicEventSchema,
  fundamentalSchema,
  headlineSchema,
  ipoSchema,
  normalizeSymbol,
  optionChainSchema,
  optionContractSchema,
  quoteSchema,
  symbolSchema,
} from '@stock-research/market/schemas';
import { z } from 'zod';
import { FileError } from './fileError';

/** Only the six fields of a bare quote are required. */
const givenQuoteSchema = quoteSchema
  .partial()
  .required({ price: true, change: true, changePct: true, currency: true, asOf: true })
  .extend({
    symbol: z.string().overwrite(normalizeSymbol).pipe(symbolSchema),
  });
export type GivenQuote = z.infer<typeof givenQuoteSchema>;

function jsonReader<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    let json: unknown;
    try {
      json = JSON.parse(text);
    } catch (error) {
      const position = /position (\d+)/.exec(String(error))?.[1];
      const line = position ? text.slice(0, Number(position)).split('\n').length : undefined;
      throw new FileError('the text is not valid JSON', line);
    }
    const result = schema.safeParse(json);
    if (result.success) return result.data;
    const { path, message } = result.error.issues[0]!;
    throw new FileError(`${message} at ${z.core.toDotPath(path) || 'the top'}`);
  };
}

const contractsOfChain = (json: unknown): unknown =>
  optionChainSchema.safeParse(json).data?.contracts ?? json;

export const JSON_READERS = {
  quotes: jsonReader(
    z.array(givenQuoteSchema).transform((quotes) => new Map(quotes.map((quote) => [quote.symbol, quote]))),
  ),
  ipos: jsonReader(z.array(ipoSchema)),
  economic: jsonReader(z.array(economicEventSchema)),
  news: jsonReader(z.array(headlineSchema)),
  fundamentals: jsonReader(z.array(fundamentalSchema)),
  analysts: jsonReader(z.array(analystRatingSchema)),
  options: jsonReader(z.preprocess(contractsOfChain, z.array(optionContractSchema))),
};
