import type { Headline, Quote } from '@stock-research/market/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { size } from '@/constants/tokens';
import { useHeadlines } from '@/hooks/queries/company';
import { openLink } from '@/services/links';
import { format } from '@/services/locale';
import { MarketContent } from '@/kits/market/MarketContent';
import { Paged } from './Paged';
import { t } from './strings';

/** Links come from the market source. Any other scheme could run a script or start another app. */
const WEB_ADDRESS = /^https?:\/\/[^\s/]\S*$/i;

async function open(link: string): Promise<void> {
  if (!(await openLink(link))) showToast({ message: t('linkFailed') });
}

function Story({ headline }: { headline: Headline }): ReactElement {
  const { title, summary, publisher, publishedAt, url } = headline;
  const link = url !== null && WEB_ADDRESS.test(url) ? url : null;
  const card = (
    <Card>
      <Stack gap="xs">
        <Inline spread>
          <Text variant="caption" tone="quiet">
            {t('byline', { publisher, time: format.moment(publishedAt) })}
          </Text>
          {link && <Icon name="external-link" tone="accent" size={size.iconSmall} />}
        </Inline>
        <Text variant="strong">{title}</Text>
        {summary ? (
          <Text variant="small" tone="quiet">
            {summary}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
  if (!link) return card;
  return (
    <Touchable role="link" onPress={() => open(link)}>
      {card}
    </Touchable>
  );
}

export function NewsTab({ quote: { symbol } }: { quote: Quote }): ReactElement {
  return (
    <MarketContent result={useHeadlines(symbol)} lacking={t('noNews', { symbol })}>
      {(headlines) => (
        <Paged items={headlines} pageSize={20}>
          {(shown) => shown.map((headline) => <Story key={headline.id} headline={headline} />)}
        </Paged>
      )}
    </MarketContent>
  );
}
