import type { LinkingOptions } from '@react-navigation/native';
import { normalizeSymbol } from '@stock-research/market/schemas';
import { createURL } from 'expo-linking';
import { PAGE_NAMES, PAGES, type RouteParams, TAB_NAMES, tabPath } from '@/constants/routes';

const tabs = TAB_NAMES.map((name) => [name, tabPath(name)]);
const pages = PAGE_NAMES.map((name) => [
  name,
  { path: PAGES[name].path, parse: { symbol: normalizeSymbol } },
]);

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...Object.fromEntries(pages) },
  },
};
