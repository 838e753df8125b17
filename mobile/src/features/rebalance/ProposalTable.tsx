import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Table, type Cell, type Line } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { FIGURE_COLUMNS, proposalLines, type RebalanceRun } from './planTables';
import { t } from './strings';

const SMALL_PHONE_WIDTH = 360;

type Figure = (typeof FIGURE_COLUMNS)[number];

/** On a phone, figures share a column, so that the trades are in view without scrolling sideways. */
const STACKS = {
  wide: FIGURE_COLUMNS.map((figure) => [figure]),
  phone: [['current', 'target'], ['drift'], ['amount', 'quantity']],
  smallPhone: [
    ['current', 'target', 'drift'],
    ['amount', 'quantity'],
  ],
} satisfies Record<string, Figure[][]>;

function stacked([text = '', ...more]: string[], align: 'left' | 'right'): Cell {
  const rest = more.filter(Boolean).join('\n');
  const below = rest ? (
    <Text variant="caption" tone="quiet" align={align}>
      {rest}
    </Text>
  ) : undefined;
  return { text, below };
}

export function ProposalTable(props: { run: RebalanceRun; onEdit?: (symbol: string) => void }): ReactElement {
  const { run, onEdit } = props;
  const wide = useIsWide();
  const small = useWindowDimensions().width < SMALL_PHONE_WIDTH;
  const stacks: Figure[][] = STACKS[wide ? 'wide' : small ? 'smallPhone' : 'phone'];
  const lines = proposalLines(run).map((line): Line => ({
    cells: [
      stacked([line.name, line.status ?? (wide ? '' : line.price)], 'left'),
      ...stacks.map((figures) =>
        stacked(
          figures.map((figure) => line[figure]),
          'right',
        ),
      ),
    ],
    onPress: onEdit && line.row?.price ? () => onEdit(line.name) : undefined,
  }));
  // The table sizes a column by its heading's longest word, and only a space ends a word.
  const headings = stacks.map((figures) => figures.map((figure) => t(figure)).join('\n '));
  return <Table label={t('proposal')} columns={[t('asset'), ...headings]} lines={lines} />;
}
