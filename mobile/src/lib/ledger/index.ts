export { positionsOn, sellableQty, spendableCash } from './onDate';
export { compareReplayOrder, findRow, rowsOf } from './replayOrder';
export { previewChange, type ChangePreview } from './preview';
export { applyChange, emptyLedger, MAX_TRANSACTIONS, replay } from './replay';
export type * from './types';
export { paidInOf, valueLedger, type Holding, type Pricing, type Valuation } from './valuation';
