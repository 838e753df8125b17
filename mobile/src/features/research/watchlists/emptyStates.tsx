import { useState, type ReactElement } from 'react';
import { Blank } from '@/components/ui/states';
import { NameSheet } from './NameSheet';
import { t } from './strings';

export function NoWatchlists({ message = t('noneHelp') }: { message?: string }): ReactElement {
  const [creating, setCreating] = useState(false);
  return (
    <>
      <Blank
        icon="list-ul"
        title={t('none')}
        message={message}
        action={{ label: t('create'), icon: 'plus', onPress: () => setCreating(true) }}
      />
      {creating && <NameSheet onClose={() => setCreating(false)} />}
    </>
  );
}

export function NoSymbols({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <Blank
      icon="line-chart"
      title={t('noSymbols')}
      message={t('noSymbolsHelp')}
      action={{ label: t('addSymbol'), icon: 'plus', onPress: onAdd }}
    />
  );
}
