import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/layout';
import { Blank } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import { BASICS_ARTICLES } from './basicsArticles';
import { INDICATOR_ARTICLES } from './indicatorArticles';
import { t } from './strings';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const go = useGo();
  const article = [...BASICS_ARTICLES, ...INDICATOR_ARTICLES].find(({ slug }) => slug === route.params.slug);
  if (!article) {
    const action = { label: t('allArticles'), onPress: () => go.replace('Learn') };
    return (
      <Screen title={t('title')}>
        <Blank icon="book" title={t('missing')} action={action} />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} narrow>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {article.title}
        </Text>
        <Text tone="quiet">{article.summary}</Text>
      </Stack>
      {article.sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Stack gap="xs">
            <Text variant="strong" role="heading" aria-level={3}>
              {heading}
            </Text>
            <Text>{text}</Text>
          </Stack>
        </Card>
      ))}
      <Text variant="caption" tone="quiet">
        {t('notAdvice')}
      </Text>
    </Screen>
  );
}
