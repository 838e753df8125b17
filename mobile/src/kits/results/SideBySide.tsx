import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/layout';
import { FitText, Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useIsWide } from '@/hooks/useIsWide';
import { figureLines, type FiguresProps } from './grids';
import { t } from './strings';

/** On a phone each explanation takes the full width, above its figures; a table's first column is too narrow. */
export function SideBySide(props: FiguresProps): ReactElement {
  const { border, field } = usePalette();
  const wide = useIsWide();
  const names = props.outcomes.map(({ label }) => label);
  const lines = figureLines(props);
  const row = [styles.row, wide && styles.wideRow];
  return (
    <Section title={t('sideBySide')}>
      <Card flush>
        <View aria-hidden style={[row, { backgroundColor: field }]}>
          {wide && <View style={styles.half} />}
          <Inline top style={wide && styles.half}>
            {names.map((name) => (
              <Text key={name} variant="smallStrong" align="right" style={styles.half}>
                {name}
              </Text>
            ))}
          </Inline>
        </View>
        {lines.map(({ label, note, figures }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[
              label,
              ...figures.map(({ text, year = '' }, at) => `${names[at]} ${text} ${year}`.trim()),
              note,
            ].join(', ')}
            style={[row, styles.ruled, { borderColor: border }]}
          >
            <View style={wide && styles.half}>
              <Text variant="smallStrong">{label}</Text>
              <Footnote>{note}</Footnote>
            </View>
            <Inline top style={wide && styles.half}>
              {figures.map(({ text, tone, year }, at) => (
                <Stack key={at} grow style={styles.figure}>
                  <FitText variant={at === 0 ? 'strong' : 'body'} tone={tone} align="right">
                    {text}
                  </FitText>
                  {year && (
                    <Text variant="caption" tone="quiet" align="right">
                      {year}
                    </Text>
                  )}
                </Stack>
              ))}
            </Inline>
          </View>
        ))}
      </Card>
      {lines.some(({ figures }) => figures.some(({ year }) => year?.includes('*'))) && (
        <Footnote>{t('partYearNote')}</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.snug, paddingVertical: space.sm, gap: space.xs },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1 },
  half: { flex: 1 },
  figure: { gap: 0 },
});
