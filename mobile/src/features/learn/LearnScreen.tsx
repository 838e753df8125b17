import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useGo } from '@/hooks/useGo';
import { BASICS_ARTICLES } from './basicsArticles';
import { INDICATOR_ARTICLES } from './indicatorArticles';
import { t } from './strings';

const SHELVES = [
  { name: 'basics', icon: 'graduation-cap', articles: BASICS_ARTICLES },
  { name: 'indicators', icon: 'line-chart', articles: INDICATOR_ARTICLES },
] as const;

export function LearnScreen(): ReactElement {
  const go = useGo();
  return (
    <Screen title={t('title')} narrow>
      {SHELVES.map(({ name, icon, articles }) => (
        <Section key={name} title={t(name)}>
          {articles.map(({ slug, title, summary }) => (
            <ListRow
              key={slug}
              icon={icon}
              title={title}
              detail={summary}
              detailLines={3}
              onPress={() => go.navigate('Article', { slug })}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
