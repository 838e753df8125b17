import type { ReactElement } from 'react';
import { Table, type Cell, type Line } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { FIGURE_COLUMNS, proposalLines, type ProposalLine, type RebalanceRun } from './planTables';
import { t } from './strings';

const PAIRED_COLUMNS = ['currentAndTarget', 'drift', 'amountAndQuantity'] as const;

function pair(text: string, second: string | undefined, align: 'left' | 'right' = 'right'): Cell {
  const below = second ? (
    <Text variant="caption" tone="quiet" align={align}>
      {second}
    </Text>
  ) : undefined;
  return { text, below };
}

/** On a phone, figures share a column in twos, so that the trades are in view without scrolling sideways. */
function cellsOf(line: ProposalLine, wide: boolean): Cell[] {
  if (wide) return [pair(line.name, line.status, 'left'), ...FIGURE_COLUMNS.map((column) => line[column])];
  return [
    pair(line.name, line.status ?? line.price, 'left'),
    pair(line.current, line.target),
    line.drift,
    pair(line.amount, line.quantity),
  ];
}

export function ProposalTable(props: { run: RebalanceRun; onEdit?: (symbol: string) => void }): ReactElement {
  const { run, onEdit } = props;
  const wide = useIsWide();
  const lines = proposalLines(run).map((line): Line => ({
    cells: cellsOf(line, wide),
    onPress: onEdit && line.row?.price ? () => onEdit(line.name) : undefined,
  }));
  const columns = [t('asset'), ...(wide ? FIGURE_COLUMNS : PAIRED_COLUMNS).map((column) => t(column))];
  return <Table label={t('proposal')} columns={columns} lines={lines} />;
}
