import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { GapCause } from '@/kits/valuation/useHeldCloses';
import type { PriceGap } from '@/lib/performance/prices';
import { format } from '@/services/locale';
import { gapText } from './gapStrings';

const SYMBOLS_NAMED = 3;

export type CauseOf = (symbol: string) => GapCause;

/** A sentence for each of the first few symbols, from its first gap to its last. */
export function describeGaps(gaps: readonly PriceGap[], causeOf: CauseOf = () => 'none'): string {
  const symbols = [...new Set(gaps.map(({ symbol }) => symbol))];
  const named = symbols.slice(0, SYMBOLS_NAMED).map((symbol) => {
    const own = gaps.filter((gap) => gap.symbol === symbol);
    return gapText(causeOf(symbol), {
      symbol,
      from: format.day(own[0]!.from),
      to: format.day(own.at(-1)!.to),
    });
  });
  const count = symbols.length - named.length;
  return [...named, ...(count > 0 ? [gapText('more', { count })] : [])].join(' ');
}

interface Props {
  gaps: readonly PriceGap[];
  causeOf?: CauseOf;
  title?: string;
  actions?: Action[];
}

/** Says why figures are withheld. It draws nothing where there is no gap. */
export function GapNotice({ gaps, causeOf, title = gapText('title'), actions }: Props): ReactElement | null {
  if (gaps.length === 0) return null;
  return <Notice kind="warning" title={title} message={describeGaps(gaps, causeOf)} actions={actions} />;
}
