import { type ReactElement, useState } from 'react';
import { DaySpanBoxes, DaySpanChips } from '@/components/form/DaySpan';
import { SearchBox } from '@/components/form/TextBox';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { LogEvent } from '@/lib/tracker/log';
import type { TimelineFilter } from '@/lib/tracker/timeline';
import { EVENT_LOOK, nameOfEvent } from '../wording';
import { t } from './strings';

const TYPES = Object.keys(EVENT_LOOK) as LogEvent['type'][];

interface Props {
  filter: TimelineFilter;
  matches: number;
  onChange: (filter: TimelineFilter) => void;
}

export function TimelineFilters({ filter, matches, onChange }: Props): ReactElement {
  const [datesOpen, setDatesOpen] = useState(false);
  const closeDates = (): void => setDatesOpen(false);
  const { types, from, to, search } = filter;
  const narrowed = types.length > 0 || Boolean(from || to || search.trim());

  function toggle(type: LogEvent['type']): void {
    onChange({
      ...filter,
      types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
    });
  }

  return (
    <Stack gap="xs">
      <SearchBox
        label={t('search')}
        value={search}
        onChangeText={(text) => onChange({ ...filter, search: text })}
        trailing={
          <IconButton icon="calendar" tone="accent" label={t('dates')} onPress={() => setDatesOpen(true)} />
        }
      />
      <Inline wrap role="group" aria-label={t('types')} style={{ rowGap: 0 }}>
        <Chip
          role="checkbox"
          label={t('allTypes')}
          chosen={types.length === 0}
          onPress={() => onChange({ ...filter, types: [] })}
        />
        {TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={nameOfEvent(type)}
            chosen={types.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
        <DaySpanChips span={filter} onChange={(end) => onChange({ ...filter, ...end })} />
      </Inline>
      {narrowed && (
        <Text variant="caption" tone="quiet" aria-live="polite">
          {t('matches', { count: matches })}
        </Text>
      )}
      {datesOpen && (
        <Sheet
          title={t('dates')}
          onClose={closeDates}
          footer={<Button label={t('done')} onPress={closeDates} />}
        >
          <DaySpanBoxes span={filter} onChange={(end) => onChange({ ...filter, ...end })} />
        </Sheet>
      )}
    </Stack>
  );
}
