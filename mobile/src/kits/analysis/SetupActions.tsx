import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import { useSourceInfo } from '@/hooks/queries/source';
import type { Setup } from '@/lib/records/analysis';
import { nowIso, today } from '@/services/clock';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { commit, useRecords, type SaveResult } from '@/store/records';
import type { Analysis } from './analysis';
import { writeBody } from './reportBody';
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
  const { analysis, params, freeze } = props;
  const { kind, label } = analysis;
  const [naming, setNaming] = useState<'setup' | 'report' | null>(null);
  const setups = useRecords((records) => records.setups);
  const openSetup = useOpenSetup(kind);
  const source = useSourceInfo();
  const sample = props.sample ?? source?.sample ?? false;
  const close = (): void => setNaming(null);

  function saveSetup(name: string): SaveResult {
    const id = setupNamed(setups, kind, name)?.id ?? newId();
    const setup = { id, kind, name, params, updatedAt: nowIso() } as Setup;
    const result = commit({ put: { setups: [setup] } });
    if (result.ok) rememberOpen(setup);
    return result;
  }

  function saveReport(name: string, frozen: unknown): SaveResult {
    const report = { id: newId(), setupId: openSetup?.id ?? null, kind, name, createdAt: nowIso() };
    return commit({
      put: { reports: [report] },
      reportBodies: { [report.id]: writeBody({ sample, frozen }) },
    });
  }

  const button = { grow: true, variant: 'outline', disabled: !params } as const;
  return (
    <Inline>
      <Button {...button} icon="bookmark-o" label={t('saveSetup')} onPress={() => setNaming('setup')} />
      {freeze && (
        <Button {...button} icon="camera" label={t('saveReport')} onPress={() => setNaming('report')} />
      )}
      {naming === 'setup' && (
        <NameSheet
          title={t('saveSetup')}
          initialName={openSetup?.name ?? ''}
          hint={t('setupHint')}
          taken={{ by: (name) => setupNamed(setups, kind, name) !== undefined, replaces: true }}
          save={saveSetup}
          savedMessage={t('setupSaved')}
          onClose={close}
        />
      )}
      {naming === 'report' && freeze && (
        <NameSheet
          title={t('saveReport')}
          initialName={openSetup?.name ?? t('reportName', { kind: label, day: format.day(today()) })}
          hint={t('reportHint')}
          save={(name) => saveReport(name, freeze())}
          savedMessage={t('reportSaved')}
          onClose={close}
        />
      )}
    </Inline>
  );
}
