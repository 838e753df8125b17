import type { Glyph } from '@/components/ui/Icon';
import type { TabName } from '@/constants/routes';

export const TAB_ICONS: Record<TabName, Glyph> = {
  Research: 'search',
  Portfolio: 'briefcase',
  Analytics: 'line-chart',
  Tracker: 'book',
  More: 'ellipsis-h',
};
