import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import type { Setup } from '@/lib/records/analysis';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import { commit, useRecords, type SaveResult } from '@/store/records';
import type { Analysis } from './analysis';
import { SaveReportButton } from './SaveReportButton';
import { setupNamed } from './setupNames';
import { NameSheet } from './NameSheet';
import { rememberOpen, useOpenSetup } from './openSetups';
import { t } from './strings';

interface Props<Params> {
  analysis: Analysis<Params>;
  /** Null while the inputs are incomplete. */
  params: Params | null;
  /** The inputs and results as one JSON value. Without it no report is offered. */
  freeze?: () => unknown;
  /** Whether the results come from the sample market, where the present source may not be theirs. */
  sample?: boolean;
}

export function SetupActions<Params>(props: Props<Params>): ReactElement {
  const { analysis, params, freeze, sample } = props;
  const { kind } = analysis;
  const [naming, setNaming] = useState(false);
  const setups = useRecords((records) => records.setups);
  const openSetup = useOpenSetup(kind);

  function saveSetup(name: string): SaveResult {
    const id = setupNamed(setups, kind, name)?.id ?? newId();
    const setup = { id, kind, name, params, updatedAt: nowIso() } as Setup;
    const result = commit({ put: { setups: [setup] } });
    if (result.ok) rememberOpen(setup);
    return result;
  }

  return (
    <Inline>
      <Button
        grow
        variant="outline"
        icon="bookmark-o"
        label={t('saveSetup')}
        disabled={!params}
        onPress={() => setNaming(true)}
      />
      {freeze && (
        <SaveReportButton
          reportable={analysis}
          freeze={freeze}
          setup={openSetup}
          sample={sample}
          disabled={!params}
        />
      )}
      {naming && (
        <NameSheet
          title={t('saveSetup')}
          initialName={openSetup?.name ?? ''}
          hint={t('setupHint')}
          taken={{ by: (name) => setupNamed(setups, kind, name) !== undefined, replaces: true }}
          save={saveSetup}
          savedMessage={t('setupSaved')}
          onClose={() => setNaming(false)}
        />
      )}
    </Inline>
  );
}
