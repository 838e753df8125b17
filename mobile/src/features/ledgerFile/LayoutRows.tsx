import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { NO_CORRECTIONS } from '@/lib/statement/readStatement';
import { ColumnsSheet } from './ColumnsSheet';
import { MeaningsSheet } from './MeaningSheets';
import { t } from './strings';
import { SymbolsSheet } from './SymbolsSheet';
import type { Import } from './useImport';
import { listed } from './wording';

/** The ways in to what each column, action and symbol was taken for. */
export function LayoutRows({ state }: { state: Import }): ReactElement {
  const { statement, corrections, correct } = state;
  const [sheet, setSheet] = useState<'columns' | 'actions' | 'symbols'>();
  const close = (): void => setSheet(undefined);
  const roles = statement?.layouts.flatMap((layout) => layout.roles) ?? [];
  const { actions = [], securities = [] } = statement?.contents ?? {};
  const nameless = securities.filter(({ isStandIn, symbol, inFile }) => isStandIn && symbol === inFile);

  return (
    <>
      <Card flush>
        <ListRow
          bare
          icon="columns"
          title={t('columns')}
          detail={t('columnsRead', { read: roles.filter(Boolean).length, all: roles.length })}
          onPress={() => setSheet('columns')}
        />
        {actions.length > 0 && (
          <>
            <Divider />
            <ListRow
              bare
              icon="exchange"
              title={t('actions')}
              detail={listed(actions.map(({ value }) => value || t('noAction')))}
              detailLines={1}
              onPress={() => setSheet('actions')}
            />
          </>
        )}
        {securities.length > 0 && (
          <>
            <Divider />
            <ListRow
              bare
              icon="tag"
              iconTone={nameless.length > 0 ? 'warning' : undefined}
              title={t('symbols')}
              detail={
                nameless.length > 0
                  ? t('noTickers', { count: nameless.length })
                  : listed(securities.map(({ symbol }) => symbol))
              }
              detailLines={nameless.length > 0 ? 2 : 1}
              onPress={() => setSheet('symbols')}
            />
          </>
        )}
      </Card>
      {corrections !== NO_CORRECTIONS && (
        <Button variant="plain" label={t('forget')} onPress={() => correct(NO_CORRECTIONS)} />
      )}
      {sheet === 'columns' && <ColumnsSheet state={state} onClose={close} />}
      {sheet === 'actions' && <MeaningsSheet state={state} onClose={close} />}
      {sheet === 'symbols' && <SymbolsSheet state={state} onClose={close} />}
    </>
  );
}
