import { create } from 'zustand';

/** How many reported dividends wait for an answer. The watcher counts them, so that the first screen need not. */
export const useDueDividends = create(() => ({ waiting: 0 }));
