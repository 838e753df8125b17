import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Section } from '@/components/ui/Card';
import { Inline } from '@/components/ui/layout';
import { FitText, Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { figureLines, type FiguresProps } from './grids';
import { t } from './strings';

/** With more than this, a phone puts them in rows, each under its name. */
const MOST_IN_A_ROW = 3;
const LEAST_WIDTH_FOR_THIRDS = 360;

/** On a phone each explanation takes the full width, above its figures; a table's first column is too narrow. */
export function SideBySide(props: FiguresProps): ReactElement {
  const { border, field } = usePalette();
  const wide = useIsWide();
  const names = props.outcomes.map(({ label }) => label);
  const lines = figureLines(props);
  const wraps = !wide && names.length > MOST_IN_A_ROW;
  const figuresWidth = wide && { flex: Math.max(1, names.length / MOST_IN_A_ROW) };
  const inPairs = useWindowDimensions().width < LEAST_WIDTH_FOR_THIRDS || names.length === 4;
  const cell = wraps ? [styles.wrapped, inPairs && styles.paired] : styles.half;
  const align = wraps ? 'left' : 'right';
  const row = [styles.row, wide && styles.wideRow];
  return (
    <Section title={t('sideBySide')}>
      <Card flush>
        {!wraps && (
          <View aria-hidden style={[row, { backgroundColor: field }]}>
            {wide && <View style={styles.half} />}
            <Inline top style={figuresWidth}>
              {names.map((name) => (
                <Text key={name} variant="smallStrong" align="right" style={styles.half}>
                  {name}
                </Text>
              ))}
            </Inline>
          </View>
        )}
        {lines.map(({ label, note, figures }, place) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[
              label,
              ...figures.map(({ text, detail = '' }, at) => `${names[at]} ${text} ${detail}`.trim()),
              note,
            ].join(', ')}
            style={[row, (place > 0 || !wraps) && styles.ruled, { borderColor: border }]}
          >
            <View style={wide && styles.half}>
              <Text variant="smallStrong">{label}</Text>
              <Footnote>{note}</Footnote>
            </View>
            <Inline top wrap={wraps} style={[figuresWidth, wraps && styles.touching]}>
              {figures.map(({ text, tone, detail }, at) => (
                <View key={at} style={cell}>
                  {wraps && (
                    <Text variant="caption" numberOfLines={1}>
                      {names[at]}
                    </Text>
                  )}
                  <FitText variant={at === 0 || wraps ? 'strong' : 'body'} tone={tone} align={align}>
                    {text}
                  </FitText>
                  {detail && (
                    <Text variant="caption" tone="quiet" align={align}>
                      {detail}
                    </Text>
                  )}
                </View>
              ))}
            </Inline>
          </View>
        ))}
      </Card>
      {lines.some(({ figures }) => figures.some(({ detail }) => detail?.includes('*'))) && (
        <Footnote>{t('partYearNote')}</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.snug, paddingVertical: space.sm, gap: space.xs },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  half: { flex: 1, minWidth: 0 },
  touching: { gap: 0 },
  wrapped: { width: '33.3%', paddingRight: space.sm, paddingTop: space.xs },
  paired: { width: '50%' },
});
