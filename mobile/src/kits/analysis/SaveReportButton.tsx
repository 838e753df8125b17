import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useSourceInfo } from '@/hooks/queries/source';
import type { Setup } from '@/lib/records/analysis';
import type { ChangeWithBodies } from '@/lib/records/collections';
import { nowIso, today } from '@/services/clock';
import { newId } from '@/services/ids';
import { format } from '@/services/locale';
import { commitWithBodies, type SaveResult } from '@/store/records';
import type { Reportable } from './analysis';
import { NameSheet } from './NameSheet';
import { writeBody } from './reportBody';
import { t } from './strings';

interface Props {
  reportable: Reportable;
  /** The inputs and results as one JSON value, or a promise of it. */
  freeze: () => unknown;
  /** The setup that the results came from. */
  setup?: Setup;
  /** Offered as the report's name, in place of the setup's or the kind and day. */
  name?: string;
  /** Whether the results come from the sample market, where the present source may not be theirs. */
  sample?: boolean;
  disabled?: boolean;
}

export function SaveReportButton(props: Props): ReactElement {
  const { reportable, freeze, setup, disabled } = props;
  const { kind, label } = reportable;
  const [naming, setNaming] = useState(false);
  const source = useSourceInfo();
  const sample = props.sample ?? source?.sample ?? false;

  function save(name: string): Promise<SaveResult> {
    const report = { id: newId(), setupId: setup?.id ?? null, kind, name, createdAt: nowIso() };
    const withBody = async (): Promise<ChangeWithBodies> => ({
      put: { reports: [report] },
      reportBodies: { [report.id]: writeBody({ sample, frozen: await freeze() }) },
    });
    return commitWithBodies(withBody());
  }

  return (
    <>
      <Button
        grow
        variant="outline"
        icon="camera"
        label={t('saveReport')}
        disabled={disabled}
        onPress={() => setNaming(true)}
      />
      {naming && (
        <NameSheet
          title={t('saveReport')}
          initialName={
            props.name ?? setup?.name ?? t('reportName', { kind: label, day: format.day(today()) })
          }
          hint={t('reportHint')}
          save={save}
          savedMessage={t('reportSaved')}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
