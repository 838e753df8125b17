import { zodResolver } from '@hookform/resolvers/zod';
import { symbolSchema } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from './strings';
import type { Import } from './useImport';
import { shortened } from './wording';

const MAX_SYMBOLS = 150;

const tickerRule = z
  .string()
  .trim()
  .toUpperCase()
  .refine((text) => text === '' || symbolSchema.safeParse(text).success, t('notATicker'));

/** Gives a ticker for what the file knows only by ISIN or name, or spells otherwise than the market does. */
export function SymbolsSheet({ state, onClose }: { state: Import; onClose: () => void }): ReactElement {
  const { statement, corrections, correct } = state;
  const securities = [...(statement?.contents?.securities ?? [])]
    .sort((a, b) => Number(b.isStandIn) - Number(a.isStandIn))
    .slice(0, MAX_SYMBOLS);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ tickers: z.array(tickerRule) })),
    defaultValues: { tickers: securities.map(({ symbol, inFile }) => (symbol === inFile ? '' : symbol)) },
  });
  const save = handleSubmit(({ tickers }) => {
    const given = securities.map(({ inFile }, index) => [inFile, tickers[index]!] as const);
    const all = Object.entries({ ...corrections.symbols, ...Object.fromEntries(given) });
    correct({ ...corrections, symbols: Object.fromEntries(all.filter(([, ticker]) => ticker)) });
    onClose();
  });

  return (
    <Sheet
      title={t('symbols')}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label={t('useTickers')} onPress={save} />}
    >
      <Text variant="small" tone="quiet">
        {`${t('symbolsIntro')} ${t('remembered')}`}
      </Text>
      {securities.map(({ inFile, name }, index) => (
        <TextField
          key={inFile}
          control={control}
          name={`tickers.${index}`}
          label={name ? `${inFile} · ${shortened(name)}` : inFile}
          placeholder={inFile}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
    </Sheet>
  );
}
