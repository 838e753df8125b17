import { MAX_SEARCH_LENGTH, normalizeSymbol, symbolSchema } from '@stock-research/market/schemas';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/TextBox';
import { Card, Section } from '@/components/ui/Card';
import type { Glyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useSymbolSearch } from '@/hooks/queries/search';
import { useSourceInfo } from '@/hooks/queries/source';
import { format } from '@/services/locale';
import { useLedger, useRecords } from '@/store/records';
import { DownloadNotice } from '@/kits/market/DownloadNotice';
import { MarketNotice } from '@/kits/market/MarketNotice';
import { recentSymbols, rememberSymbol } from './recentSymbols';
import { t } from './strings';

const MOST_IN_GROUP = 30;

interface Group {
  title: string;
  icon: Glyph;
  choices: { symbol: string; detail?: string }[];
}

/** What the user already deals with, then what the search found. A symbol stands in its first group only. */
function useGroups(typed: string, matches: readonly { symbol: string; name: string }[]): Group[] {
  const { positions } = useLedger().current;
  const recent = recentSymbols.useValue();
  const watched = useRecords((records) => records.watchItems);
  const names = new Map(matches.map(({ symbol, name }) => [symbol, name]));
  const listed = new Set<string>();

  function group(title: string, icon: Glyph, symbols: string[]): Group {
    const choices = [...new Set(symbols)]
      .filter((symbol) => !listed.has(symbol) && (symbol.includes(typed) || names.has(symbol)))
      .slice(0, MOST_IN_GROUP)
      .map((symbol) => {
        listed.add(symbol);
        const qty = positions.get(symbol)?.qty;
        const details = [names.get(symbol), qty && t('held', { qty: format.quantity(qty) })];
        return { symbol, detail: details.filter((detail) => detail && detail !== symbol).join(' · ') };
      });
    return { title, icon, choices };
  }

  return [
    group(t('holdings'), 'briefcase', [...positions.keys()].sort()),
    group(t('recent'), 'history', recent),
    group(t('watched'), 'eye', watched.map(({ symbol }) => symbol).sort()),
    group(t('matches'), 'search', [...names.keys()]),
  ].filter(({ choices }) => choices.length > 0);
}

interface Props {
  title?: string;
  onPick: (symbol: string) => void;
  onClose: () => void;
}

export function SymbolPicker({ title = t('choose'), onPick, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const search = useSymbolSearch(text);
  const sample = useSourceInfo()?.sample;
  const typed = normalizeSymbol(text);
  const groups = useGroups(typed, search.data ?? []);
  const typedIsSymbol = symbolSchema.safeParse(typed).success;
  const typedIsListed = groups.some(({ choices }) => choices.some(({ symbol }) => symbol === typed));

  function pick(symbol: string): void {
    rememberSymbol(symbol);
    onClose();
    onPick(symbol);
  }

  // Only where the text leaves no choice. Before the matches arrive it could still be a company's name.
  function pickOnEnter(): void {
    if (typedIsListed) return pick(typed);
    if (!typed || search.isLoading) return;
    const [only, ...others] = groups.flatMap(({ choices }) => choices);
    if (only && others.length === 0 && !search.error) pick(only.symbol);
    else if (!only && typedIsSymbol) pick(typed);
  }

  const help = typed
    ? t('noMatches', { text: text.trim() })
    : t(sample ? 'startTypingSample' : 'startTyping');
  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBox
        label={t('search')}
        autoFocus
        autoCapitalize="characters"
        maxLength={MAX_SEARCH_LENGTH}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={pickOnEnter}
      />
      {search.error ? <MarketNotice results={[search]} /> : <DownloadNotice />}
      {groups.map(({ title: heading, icon, choices }) => (
        <Section key={heading} title={heading}>
          <Card flush>
            {choices.map(({ symbol, detail }) => (
              <ListRow
                key={symbol}
                bare
                symbol
                icon={icon}
                title={symbol}
                detail={detail}
                onPress={() => pick(symbol)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {search.isLoading && <Skeleton rows={1} />}
      {groups.length === 0 && !search.isLoading && !search.error && <Text tone="quiet">{help}</Text>}
      {typedIsSymbol && !typedIsListed && (
        <ListRow
          icon="pencil"
          title={t('useTyped', { symbol: typed })}
          detail={t('useTypedDetail')}
          onPress={() => pick(typed)}
        />
      )}
    </Sheet>
  );
}
