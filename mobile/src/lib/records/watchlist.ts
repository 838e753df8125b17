import { symbolSchema } from '@stock-research/market/schemas';
import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from './fields';

export const watchlistSchema = z.object({
  id: idSchema,
  name: nameSchema,
  order: z.int(),
  createdAt: instantSchema,
});
export type Watchlist = z.infer<typeof watchlistSchema>;

export const watchItemSchema = z.object({
  id: idSchema,
  watchlistId: idSchema,
  symbol: symbolSchema,
  order: z.int(),
  favorite: z.boolean(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;
