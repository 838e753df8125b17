import type { ReactElement } from 'react';
import type { Action } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { FitText, Text } from '@/components/ui/Text';
import {
  cashFacts,
  outcomeFacts,
  planFootnote,
  planWarnings,
  type RebalanceRun,
  taxFacts,
} from './planTables';
import { ProposalTable } from './ProposalTable';
import { t } from './strings';

/** Projected cash, funding gap and remaining drift, side by side. */
export function PlanOutcome({ run }: { run: RebalanceRun }): ReactElement {
  return (
    <Inline top>
      {outcomeFacts(run).map(({ label, value, tone }) => (
        <Stack key={label} grow gap="xs" accessible role="group" aria-label={`${label}, ${value}`}>
          <Text variant="caption" tone="quiet" align="center">
            {label}
          </Text>
          <FitText variant="figure" tone={tone} align="center">
            {value}
          </FitText>
        </Stack>
      ))}
    </Inline>
  );
}

interface Props {
  run: RebalanceRun;
  /** Without it the plan is read-only, and shows its outcome itself. */
  editing?: { onEdit: (symbol: string) => void; clear?: Action };
}

export function PlanView({ run, editing }: Props): ReactElement {
  return (
    <>
      {!editing && (
        <Card>
          <Facts facts={outcomeFacts(run)} />
        </Card>
      )}
      <Section title={t('proposal')} action={editing?.clear}>
        <ProposalTable run={run} onEdit={editing?.onEdit} />
        <Text variant="caption" tone="quiet">
          {editing && `${t('tapToEdit')} `}
          {planFootnote(run)}
        </Text>
      </Section>
      {planWarnings(run).map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      <Section title={t('cashAfter')}>
        <Card>
          <Facts facts={cashFacts(run)} />
        </Card>
      </Section>
      {run.tax && (
        <Section title={t('gainsAndTax')}>
          <Card>
            <Facts facts={taxFacts(run)} />
          </Card>
        </Section>
      )}
    </>
  );
}
