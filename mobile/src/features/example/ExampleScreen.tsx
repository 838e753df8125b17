import type { MarketError } from '@stock-research/market/marketData';
import { useEffect, useState, type ReactElement } from 'react';
import { SheetScreen } from '@/components/screens/SheetScreen';
import { Progress } from '@/components/ui/Progress';
import { Failure } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { Analyses } from '@/kits/analysis/analysis';
import { describeMarketError } from '@/kits/market/describeMarketError';
import { DownloadNotice } from '@/kits/market/DownloadNotice';
import { useInExample } from '@/services/example';
import { openExample } from './openExample';
import { t } from './strings';

function Opening({ analyses, onRetry }: { analyses: Analyses; onRetry: () => void }): ReactElement {
  const [fraction, setFraction] = useState(0);
  const [problem, setProblem] = useState<{ title: string; message: string }>();
  useEffect(() => {
    const closing = new AbortController();
    openExample(analyses, closing.signal, setFraction).then(
      (opened) => opened || setProblem({ title: t('tooLittleTitle'), message: t('tooLittle') }),
      (error: MarketError) => setProblem({ title: t('failed'), message: describeMarketError(error) }),
    );
    return () => closing.abort();
  }, [analyses]);

  if (problem) return <Failure {...problem} onRetry={onRetry} />;
  return (
    <>
      <Text tone="quiet">{t('about')}</Text>
      <DownloadNotice />
      <Progress label={t(fraction > 0 ? 'working' : 'fetching')} fraction={fraction} />
    </>
  );
}

/** Opens the example as soon as it is ready, which takes this sheet away. */
export function ExampleScreen({ analyses }: { analyses: Analyses }): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <SheetScreen title={t('title')}>
      {useInExample() ? (
        <Text>{t('alreadyOpen')}</Text>
      ) : (
        <Opening key={attempt} analyses={analyses} onRetry={() => setAttempt(attempt + 1)} />
      )}
    </SheetScreen>
  );
}
