import { ratioFactor } from '@stock-research/market/splitRatio';
import { createHash } from 'node:crypto';
import type { PriceRow } from '../folder/priceRows';
import type { WrittenPrices } from '../folder/writtenPrices';

function sealed(name: string, body: string): string {
  const checksum = createHash('sha256').update(name).update(body).digest('hex').slice(0, 16);
  return `# Downloaded by Stock Research. It is refreshed until you change it. ${checksum}\n${body}`;
}

/** True for a file that the backend wrote under this name, and that nobody has changed since. Any other is the operator's. */
export function isDownloaded(name: string, text: string): boolean {
  return text === sealed(name, text.slice(text.indexOf('\n') + 1));
}

type Column = [heading: string, cell: (row: PriceRow) => string | number | null | undefined];

const splitFactor = ({ splitRatio }: PriceRow, none: number): number =>
  splitRatio ? ratioFactor(splitRatio) : none;

/** Only the figures are written, so nothing else of a reply, such as the key, can reach the disk. */
export function writeDownloaded(name: string, { layout, rows }: WrittenPrices): string {
  const { adjClose, dividends, closeCountsDividends, splitColumn } = layout;
  const isAutoAdjusted = closeCountsDividends && dividends && splitColumn === 'stockSplits';
  const columns: (Column | false)[] = [
    ['Date', ({ time }) => time],
    ['Open', ({ bar }) => bar?.o],
    ['High', ({ bar }) => bar?.h],
    ['Low', ({ bar }) => bar?.l],
    [closeCountsDividends && !isAutoAdjusted ? 'Adj Close' : 'Close', ({ bar }) => bar?.c],
    adjClose && ['Adj Close', (row) => row.adjClose],
    ['Volume', ({ bar }) => bar?.v],
    dividends && [isAutoAdjusted ? 'Dividends' : 'Dividend', (row) => row.dividend ?? 0],
    splitColumn === 'stockSplits' && ['Stock Splits', (row) => splitFactor(row, 0)],
    splitColumn === 'splitFactor' && ['Split Factor', (row) => splitFactor(row, 1)],
  ];
  const written = columns.filter((column) => column !== false);
  const lines = [
    written.map(([heading]) => heading),
    ...rows.map((row) => written.map(([, cell]) => cell(row))),
  ];
  return sealed(name, `${lines.join('\n')}\n`);
}
