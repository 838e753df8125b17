import { defineStrings } from '@/services/strings';

export const t = defineStrings('example', {
  title: 'Explore an example',
  about:
    'A made-up investor’s trades, dividends and strategy, at your market server’s prices. Your own records stay as they are.',
  fetching: 'Fetching prices…',
  working: 'Working out the trades…',
  alreadyOpen: 'The example is already open.',
  failed: 'The example needs prices',
  tooLittleTitle: 'Too few prices for an example',
  tooLittle:
    'It needs two symbols in one currency with the same year of daily prices, and your market server has none such. Add price files, or start the server without options for its sample market.',

  strategy: 'Balanced',
  watchlist: 'My funds and stocks',
  backtest: 'Balanced, with monthly saving',
  comparison: 'Three mixes',
  rebalance: 'Back to Balanced',
  scenario: 'A bad year, then recovery',
  evenMix: 'Equal parts',
  opening: 'Starting out',
  saving: 'Monthly saving',
  rebalancing: 'Yearly rebalance',
  outsider: 'A side bet',
  plan: 'The plan: save every month into the largest holding, and rebalance once a year.',
  beforeRebalancing: 'Before the yearly rebalance.',
  afterRebalancing: 'After the yearly rebalance.',
  checkUp: 'Half-yearly check.',
  pause: 'Moving house, so no saving for a while.',
  resume: 'Settled in, and saving again.',
});
