import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react';
import type { MarketResult } from '@/hooks/queries/client';
import { MarketNotice } from './MarketNotice';

type Parts = Record<string, MarketResult<unknown>>;

const PartsContext = createContext<(change: (parts: Parts) => Parts) => void>(() => undefined);

/**
 * A page whose parts each make a call of their own, under one banner. Where `main` fails the banner
 * speaks for it alone, with the time of its data.
 */
export function MarketPage({
  main,
  children,
}: {
  main?: MarketResult<unknown>;
  children: ReactNode;
}): ReactElement {
  const [parts, setParts] = useState<Parts>({});
  const results = [...(main ? [main] : []), ...(main?.error ? [] : Object.values(parts))];
  return (
    <PartsContext value={setParts}>
      <MarketNotice results={results} />
      {children}
    </PartsContext>
  );
}

/** Has the page's banner speak for this call. */
export function usePageBanner(result: MarketResult<unknown>): void {
  const setParts = use(PartsContext);
  const id = useId();
  const latest = useEffectEvent(() => result);
  useEffect(() => {
    const own = latest();
    setParts((parts) => ({ ...parts, [id]: own }));
    return () => setParts(({ [id]: _own, ...others }) => others);
  }, [setParts, id, result.error, result.isFetching, result.asOf]);
}
