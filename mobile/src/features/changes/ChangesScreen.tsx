import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useGo } from '@/hooks/useGo';
import { confirmHaptic, refuseHaptic } from '@/services/haptics';
import { format } from '@/services/locale';
import { MAX_LOGGED_CHANGES } from '@/services/storage/changeLog';
import { revert, useStoreState, type LoggedChange } from '@/store/records';
import { describeChange } from '@/kits/saving/describeChange';
import { describeRefusal } from '@/kits/saving/describeRefusal';
import { t } from './strings';

interface RowProps {
  logged: LoggedChange;
  /** Why it could not be undone, if that was the last thing tried. */
  refusal: string | undefined;
  onRefused: (reason: string) => void;
}

function ChangeRow({ logged, refusal, onRefused }: RowProps): ReactElement {
  const sentences = describeChange(logged.summary);
  const [change = '', ...rest] = sentences;
  const way = logged.undone ? 'redo' : 'undo';

  async function goBack(): Promise<void> {
    const message = `${sentences.join('. ')}.`;
    if (!(await confirm({ title: t(`${way}Title`), message, yes: t(way) }))) return;
    const result = revert(logged);
    if (result.ok) {
      confirmHaptic();
      return showToast({ message: t(`${way}Done`) });
    }
    refuseHaptic();
    onRefused(describeRefusal(result.refusal));
  }

  return (
    <Card testID="change">
      <Inline>
        <Stack gap="xs" grow>
          <Text variant="smallStrong" tone={logged.undone ? 'quiet' : undefined}>
            {change}
          </Text>
          {rest.map((sentence) => (
            <Text key={sentence} variant="caption" tone="quiet">
              {sentence}
            </Text>
          ))}
          <Inline wrap>
            <Text variant="caption" tone="quiet">
              {format.moment(logged.at)}
            </Text>
            {logged.undone && <Badge tone="warning" label={t('undone')} />}
            {!logged.wayBack && <Badge tone="quiet" label={t(`${way}Gone`)} />}
          </Inline>
        </Stack>
        {logged.wayBack && (
          <Button
            variant="outline"
            label={t(way)}
            spokenLabel={t('spoken', { action: t(way), change })}
            onPress={goBack}
          />
        )}
      </Inline>
      {refusal !== undefined && <Notice kind="error" title={t(`${way}Refused`)} message={refusal} />}
    </Card>
  );
}

export function ChangesScreen(): ReactElement {
  const go = useGo();
  const log = useStoreState((state) => state.log);
  // A reason holds only for the log that it was given on.
  const [refused, setRefused] = useState<{ id: string; reason: string; log: typeof log }>();
  if (log.length === 0) {
    const action = { label: t('toPortfolio'), onPress: () => go.popTo('Tabs', { screen: 'Portfolio' }) };
    return (
      <Screen title={t('title')} narrow>
        <Blank icon="undo" title={t('emptyTitle')} message={t('emptyMessage')} action={action} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} narrow>
      <Text variant="small" tone="quiet">
        {t('intro', { limit: MAX_LOGGED_CHANGES })}
      </Text>
      <Stack gap="sm">
        {[...log].reverse().map((logged) => (
          <ChangeRow
            key={logged.id}
            logged={logged}
            refusal={refused?.log === log && refused.id === logged.id ? refused.reason : undefined}
            onRefused={(reason) => setRefused({ id: logged.id, reason, log: useStoreState.getState().log })}
          />
        ))}
      </Stack>
    </Screen>
  );
}
