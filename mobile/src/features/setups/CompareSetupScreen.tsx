import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '@/components/form/Toggle';
import { Screen } from '@/components/screens/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/layout';
import { Blank } from '@/components/ui/states';
import { Footnote, Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import type { ScreenProps } from '@/constants/routes';
import { space } from '@/constants/tokens';
import { useGo } from '@/hooks/useGo';
import type { Analyses, Analysis } from '@/kits/analysis/analysis';
import type { Setup } from '@/lib/records/analysis';
import { useRecords } from '@/store/records';
import type { Comparison } from './compare';
import { openSetup, useDraftComparison } from './drafts';
import { t } from './strings';

export function CompareSetupScreen({
  route,
  analyses,
}: ScreenProps<'CompareSetup'> & { analyses: Analyses }): ReactElement {
  const go = useGo();
  const setup = useRecords((records) => records.setups.find(({ id }) => id === route.params.id));
  return (
    <Screen
      narrow
      title={t('compareTitle')}
      footer={
        setup && (
          <Button label={t('openSetup')} onPress={() => void openSetup(analyses[setup.kind], setup, go)} />
        )
      }
    >
      {setup ? (
        <SideBySide analysis={analyses[setup.kind]} setup={setup} />
      ) : (
        <Blank
          icon="bookmark-o"
          title={t('goneTitle')}
          action={{ label: t('seeSetups'), onPress: () => go.popTo('Setups') }}
        />
      )}
    </Screen>
  );
}

function SideBySide({ analysis, setup }: { analysis: Analysis; setup: Setup }): ReactElement {
  const { field } = usePalette();
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const lines = useDraftComparison(analysis, setup);
  const differing = lines.filter((line) => line.differs);
  return (
    <>
      <Toggle
        label={t('differencesOnly')}
        detail={differing.length > 0 ? t('differences', { count: differing.length }) : t('noDifferences')}
        value={differencesOnly}
        onChange={setDifferencesOnly}
      />
      <Card flush>
        <Inline top gap="md" style={[styles.line, { backgroundColor: field }]}>
          {[setup.name, t('draft')].map((heading, side) => (
            <Text key={side} variant="strong" style={styles.column}>
              {heading}
            </Text>
          ))}
        </Inline>
        {(differencesOnly ? differing : lines).map((line) => (
          <ComparedInput key={line.label} line={line} />
        ))}
      </Card>
    </>
  );
}

function ComparedInput({ line }: { line: Comparison }): ReactElement {
  const { border } = usePalette();
  const { label, saved = t('absent'), draft = t('absent'), differs } = line;
  return (
    <View
      accessible
      role="group"
      aria-label={t('spokenLine', { label, saved, draft })}
      style={[styles.line, styles.ruled, { borderColor: border }]}
    >
      <Stack gap="xs">
        <Inline spread>
          <Footnote>{label}</Footnote>
          {differs && <Badge tone="warning" label={t('differs')} />}
        </Inline>
        <Inline top gap="md">
          {[saved, draft].map((value, side) => (
            <Text key={side} variant={differs ? 'strong' : 'body'} style={styles.column}>
              {value}
            </Text>
          ))}
        </Inline>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { padding: space.snug },
  ruled: { borderTopWidth: 1 },
  column: { flex: 1 },
});
