import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Inline } from '@/components/ui/layout';
import { t } from './strings';

interface Props {
  years: readonly string[];
  at: number;
  label: string;
  onChange: (at: number) => void;
}

/** Steps through the years of a long list, or unfolds them all to choose from. */
export function YearPager({ years, at, label, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  function open(index: number): void {
    onChange(index);
    setChoosing(false);
  }
  return (
    <>
      <Inline gap="xs">
        <IconButton
          icon="angle-left"
          label={t('previousYear')}
          disabled={at === 0}
          onPress={() => open(at - 1)}
        />
        <Button grow variant="outline" icon="calendar" label={label} onPress={() => setChoosing(!choosing)} />
        <IconButton
          icon="angle-right"
          label={t('nextYear')}
          disabled={at === years.length - 1}
          onPress={() => open(at + 1)}
        />
      </Inline>
      {choosing && (
        <Chips
          label={t('chooseYear')}
          options={years.map((label, value) => ({ label, value }))}
          value={at}
          onChange={open}
        />
      )}
    </>
  );
}
