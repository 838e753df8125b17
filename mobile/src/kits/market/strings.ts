import { defineStrings } from '@/services/strings';

export const t = defineStrings('market', {
  badRequest: 'The market server did not accept the request.',
  unknownSymbol: 'The market source does not have this symbol.',
  unknownNamedSymbol: 'The market source does not have {{symbol}}.',
  notInFeed:
    'The price feed sent no prices for {{symbol}}. It does not know the symbol, or is refusing for now.',
  unreadableFile: 'The market server could not read a data file. {{cause}}',
  rateLimited: 'The market server asked for a pause after too many requests.',
  timeout: 'The market server did not answer in time.',
  unreachable: 'The market server cannot be reached.',
  badReply: 'The reply was not market data. Check the server address under More.',
  downloading: 'The market server is still downloading prices.',
  downloadingNow: 'Downloading prices…',
  downloadingDetail: 'The first time for a symbol can take a while. This page fills in by itself.',
  downloadFailed: '{{cause}}',
  noAddress: 'No market server is set. Add its address under More.',
  offline: 'You are offline.',
  slow: 'The market server is slow to answer.',
  savedAsOf: 'Showing saved values as of {{time}}.',
  notLoaded: 'This did not load, and no copy is saved. Retry is at the top of the page.',
  retryIn: 'Retry in {{seconds}} s',
  retry: 'Retry',
  sample: 'Sample data',
  sampleDetail: 'Fictional companies and prices',
});
