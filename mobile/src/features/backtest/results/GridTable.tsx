import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from '@/components/charts/Bar';
import { type Line, Table } from '@/components/ui/Table';
import { usePalette } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import type { Grid } from './grids';

interface Props {
  label: string;
  grid: Grid;
  /** One amount for each row, drawn as a diverging bar under its first figure. */
  bars?: readonly number[];
  /** The row to shade. */
  marked?: number;
  onPressRow?: (row: number) => void;
}

export function GridTable({ label, grid, bars, marked, onPressRow }: Props): ReactElement {
  const { gain, loss } = usePalette();
  const scale = [Math.min(0, ...(bars ?? [])), Math.max(0, ...(bars ?? []))] as const;
  const bar = (amount: number): ReactElement => (
    <View style={BAR_SLOT}>
      <Bar scale={scale} to={amount} color={amount < 0 ? loss : gain} height={space.xs} />
    </View>
  );
  const lines = grid.rows.map((figures, row): Line => ({
    cells: figures.map((figure, column) =>
      bars && column === 1 ? { ...figure, below: bar(bars[row]!) } : figure,
    ),
    total: row === marked,
    onPress: onPressRow && (() => onPressRow(row)),
  }));
  if (grid.total) lines.push({ cells: grid.total, total: true });
  return <Table label={label} columns={grid.columns} lines={lines} />;
}

const BAR_SLOT = { alignSelf: 'stretch', paddingTop: space.xs } as const;
