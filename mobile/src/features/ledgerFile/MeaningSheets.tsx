import { Fragment, useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Meaning, MEANINGS, OWN_MEANINGS } from '@/lib/statement/vocabulary/actions';
import { ChoiceSheet } from './ChoiceSheet';
import { t } from './strings';
import { tMeaning } from './termStrings';
import type { Import } from './useImport';
import { shortened } from './wording';

const MAX_ACTIONS = 150;

interface Props {
  state: Import;
  onClose: () => void;
}

export function MeaningSheet({ label, state, onClose }: Props & { label: string }): ReactElement {
  const { statement, corrections, correct } = state;
  const action = statement?.contents?.actions.find(({ value }) => value === label);
  return (
    <ChoiceSheet<Meaning>
      label={label ? t('whatIsAction', { action: shortened(label) }) : t('whatAreBlankRows')}
      detail={t('actionRows', { count: action?.count ?? 0 })}
      options={MEANINGS.filter((value) => !OWN_MEANINGS.includes(value)).map((value) => ({
        value,
        label: tMeaning(value),
      }))}
      value={action?.meaning}
      onChange={(meaning) =>
        correct({ ...corrections, meanings: { ...corrections.meanings, [label]: meaning } })
      }
      onClose={onClose}
    />
  );
}

/** Every action of the file, the unknown ones first. */
export function MeaningsSheet({ state, onClose }: Props): ReactElement {
  const [label, setLabel] = useState<string>();
  const actions = [...(state.statement?.contents?.actions ?? [])].sort(
    (a, b) => Number(!b.meaning) - Number(!a.meaning),
  );
  return (
    <>
      <Sheet title={t('actions')} onClose={onClose}>
        <Card flush>
          {actions.slice(0, MAX_ACTIONS).map(({ value, count, meaning }, index) => (
            <Fragment key={value}>
              {index > 0 && <Divider />}
              <ListRow
                bare
                title={value || t('noAction')}
                detail={t('rows', { count })}
                value={meaning ? tMeaning(meaning) : t('notKnown')}
                valueTone={meaning ? 'accent' : 'loss'}
                onPress={() => setLabel(value)}
              />
            </Fragment>
          ))}
        </Card>
      </Sheet>
      {label !== undefined && (
        <MeaningSheet label={label} state={state} onClose={() => setLabel(undefined)} />
      )}
    </>
  );
}
