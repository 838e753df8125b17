import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/layout';
import type { Setup } from '@/lib/records/analysis';
import { nowIso } from '@/services/clock';
import { newId } from '@/services/ids';
import type { SaveResult } from '@/services/storage/recordStore';
import { commit, getRecords, useRecords } from '@/store/records';
import type { Analysis } from './analysis';
import { NameSheet } from './NameSheet';
import { rememberOpen, sameFacts, useOpenSetup, useSetupOf } from './openSetups';
import { SaveReportButton } from './SaveReportButton';
import { setupNamed } from './setupNames';
import { t } from './strings';

interface Props<Params> {
  analysis: Analysis<Params>;
  /** Null while the inputs are incomplete. */
  params: Params | null;
  /** The inputs and results as one JSON value. Without it no report is offered. */
  freeze?: () => unknown;
  /** Whether the results come from the sample market, where the present source may not be theirs. */
  sample?: boolean;
  /** The inputs are a finished run's and not the draft's, so they are no edit of the open setup. */
  finished?: boolean;
}

export function SetupActions<Params>(props: Props<Params>): ReactElement {
  const { analysis, params, freeze, sample, finished } = props;
  const { kind } = analysis;
  const [naming, setNaming] = useState(false);
  const setups = useRecords((records) => records.setups);
  const openSetup = useOpenSetup(kind);
  const source = useSetupOf(analysis, params);
  const edited = finished ? undefined : openSetup;

  function saveSetup(name: string): SaveResult {
    const id = setupNamed(setups, kind, name)?.id ?? newId();
    const setup = { id, kind, name, params, updatedAt: nowIso() } as Setup;
    const result = commit({ put: { setups: [setup] } });
    const isDraft =
      !finished ||
      sameFacts(
        analysis.describeParams(params!, getRecords()),
        analysis.describeDraft(analysis.draft.get(), getRecords()),
      );
    if (result.ok && isDraft) rememberOpen(setup);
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
          setup={source}
          sample={sample}
          disabled={!params}
        />
      )}
      {naming && (
        <NameSheet
          title={t('saveSetup')}
          initialName={(edited ?? source)?.name ?? ''}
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
