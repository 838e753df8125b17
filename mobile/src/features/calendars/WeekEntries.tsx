import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { format } from '@/services/locale';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { entriesByDay, type CalendarEntry } from './entries';

export function WeekEntries({ entries }: { entries: readonly CalendarEntry[] }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = entries.find(({ id }) => id === openId);
  return (
    <>
      {entriesByDay(entries).map(([day, ofDay]) => (
        <Section key={day} title={format.day(day, 'weekday')}>
          {ofDay.map(({ id, icon, important, title, detail }) => (
            <ListRow
              key={id}
              icon={icon}
              iconTone={important ? 'warning' : 'accent'}
              title={title}
              detail={detail}
              onPress={() => setOpenId(id)}
            />
          ))}
        </Section>
      ))}
      {open && (
        <Sheet title={open.title} onClose={() => setOpenId(null)}>
          <MarketNotice />
          <Facts facts={open.facts} />
          {open.description ? <Text>{open.description}</Text> : null}
        </Sheet>
      )}
    </>
  );
}
