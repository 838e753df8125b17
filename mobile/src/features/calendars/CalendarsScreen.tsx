import { addDays, type Day } from '@stock-research/market/day';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button, IconButton } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useEconomicEvents, useIpos } from '@/hooks/queries/calendars';
import { useToday } from '@/hooks/useToday';
import { mondayOf } from '@/lib/calendar';
import { format } from '@/services/locale';
import { MarketContent } from '@/kits/market/MarketContent';
import { MarketPage } from '@/kits/market/MarketPage';
import { economicEntries, ipoEntry } from './entries';
import { t } from './strings';
import { WeekEntries } from './WeekEntries';

const KINDS = (['ipos', 'economic'] as const).map((value) => ({ value, label: t(value) }));

function IpoWeek({ monday }: { monday: Day }): ReactElement {
  return (
    <MarketContent result={useIpos(monday)} lacking={t('noIpos')}>
      {(ipos) => <WeekEntries entries={ipos.map(ipoEntry)} />}
    </MarketContent>
  );
}

function EconomicWeek({ monday }: { monday: Day }): ReactElement {
  return (
    <MarketContent
      result={useEconomicEvents(monday)}
      isEmpty={(events) => economicEntries(events, monday).length === 0}
      lacking={t('noEvents')}
    >
      {(events) => <WeekEntries entries={economicEntries(events, monday)} />}
    </MarketContent>
  );
}

export function CalendarsScreen(): ReactElement {
  const [kind, setKind] = useState<'ipos' | 'economic'>('ipos');
  const thisMonday = mondayOf(useToday());
  const [monday, setMonday] = useState(thisMonday);
  return (
    <Screen title={t('title')} narrow>
      <MarketPage>
        <Segments label={t('kind')} options={KINDS} value={kind} onChange={setKind} />
        <Inline>
          <IconButton
            icon="chevron-left"
            label={t('previousWeek')}
            onPress={() => setMonday(addDays(monday, -7))}
          />
          <Stack grow>
            <Text variant="strong" align="center" aria-live="polite">
              {t('week', { from: format.day(monday, 'dayMonth'), to: format.day(addDays(monday, 6)) })}
            </Text>
          </Stack>
          <IconButton
            icon="chevron-right"
            label={t('nextWeek')}
            onPress={() => setMonday(addDays(monday, 7))}
          />
        </Inline>
        {kind === 'ipos' ? <IpoWeek monday={monday} /> : <EconomicWeek monday={monday} />}
        {monday !== thisMonday && (
          <Button variant="plain" label={t('thisWeek')} onPress={() => setMonday(thisMonday)} />
        )}
      </MarketPage>
    </Screen>
  );
}
