import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { numberRule } from '@/components/form/rules';
import { TextBox } from '@/components/form/TextBox';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SplitQuestions } from '@/kits/splits/SplitQuestions';
import { useSplitQuestions } from '@/kits/splits/useSplitQuestions';
import { Decimal } from '@/lib/money';
import type { Price } from '@/lib/tracker/measure';
import type { PricedDay } from './priceDay';
import { t } from './strings';

const priceRule = numberRule({ positive: true });

interface Props {
  symbols: readonly string[];
  day: PricedDay;
  onTyped: (prices: ReadonlyMap<string, Price>) => void;
  onAnswered: () => void;
}

function whyMissing(symbol: string, { pricings, failure }: PricedDay): string | undefined {
  const pricing = pricings.get(symbol);
  if (pricing?.status === 'checkSplit') return t('checkSplit');
  if (pricing?.status === 'noPrice' && pricing.currency)
    return t('otherCurrency', { currency: pricing.currency });
  return failure ? undefined : t('noPrice');
}

function OpenQuestions({ symbols, day, onAnswered }: Omit<Props, 'onTyped'>): ReactElement {
  const { questions } = useSplitQuestions({ held: symbols, allPeriods: day.portfolio.period !== -1 });
  const [asked, setAsked] = useState(questions.length);
  if (questions.length > asked) setAsked(questions.length);
  const isAnswered = asked > 0 && questions.length === 0;
  const answered = useEffectEvent(onAnswered);
  useEffect(() => {
    if (isAnswered) answered();
  }, [isAnswered]);
  return <SplitQuestions questions={questions} />;
}

export function MissingPrices({ symbols, day, onTyped, onAnswered }: Props): ReactElement {
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [tried, setTried] = useState(false);
  const rows = symbols.map((symbol) => ({ symbol, read: priceRule.safeParse(texts[symbol] ?? '') }));
  const doubted = symbols.filter((symbol) => day.pricings.get(symbol)?.status === 'checkSplit');

  function submit(): void {
    setTried(true);
    const prices = new Map<string, Price>();
    for (const { symbol, read } of rows) {
      if (!read.success) return;
      prices.set(symbol, { price: new Decimal(read.data) });
    }
    onTyped(prices);
  }

  return (
    <>
      {doubted.length > 0 && <OpenQuestions symbols={doubted} day={day} onAnswered={onAnswered} />}
      <Notice
        kind="warning"
        title={t('missingTitle', { symbols: symbols.join(', ') })}
        message={t('missingMessage')}
      />
      {rows.map(({ symbol, read }) => (
        <TextBox
          key={symbol}
          numeric
          label={t('priceOf', { symbol })}
          unit={day.portfolio.currency}
          hint={whyMissing(symbol, day)}
          error={tried ? read.error?.issues[0]?.message : undefined}
          value={texts[symbol] ?? ''}
          onChangeText={(text) => setTexts({ ...texts, [symbol]: text })}
        />
      ))}
      <Button variant="outline" label={t('useTypedPrices')} onPress={submit} />
    </>
  );
}
