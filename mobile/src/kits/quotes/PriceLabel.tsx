import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import type { Fill } from '@/lib/order/fill';
import type { PriceOrigin } from '@/lib/records/transaction';
import { originLabel } from '@/kits/ledgerChange/describeOrigin';
import { describeFillTime, fillLabel } from './describeFill';

const TONES: Record<PriceOrigin['kind'], Tone> = {
  live: 'gain',
  delayed: 'warning',
  stale: 'warning',
  lastClose: 'accent',
  historical: 'accent',
  cached: 'warning',
  sample: 'warning',
  typed: 'quiet',
};

interface Props {
  origin?: PriceOrigin;
  label?: string;
  line?: string;
}

/** A badge for where a price came from, and a line for when. */
export function PriceLabel({ origin, label, line }: Props): ReactElement {
  return (
    <Inline top>
      {origin && <Badge label={label ?? originLabel(origin)} tone={TONES[origin.kind]} />}
      {line ? (
        <Text variant="small" style={styles.line}>
          {line}
        </Text>
      ) : null}
    </Inline>
  );
}

export function FillLabel({ fill }: { fill: Fill }): ReactElement {
  return <PriceLabel origin={fill.fields.origin} label={fillLabel(fill)} line={describeFillTime(fill)} />;
}

const styles = StyleSheet.create({ line: { flex: 1, paddingTop: 1 } });
