import { PRIVACY_POLICY } from '@stock-research/market/privacyPolicy';
import type { ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useConnection } from '@/hooks/queries/connection';
import { openLink } from '@/services/links';
import { t } from './strings';

/** The text is bundled, so that it can be read offline. The backend serves the same one. */
export function PrivacyScreen(): ReactElement {
  const address = useConnection((connection) => connection.address);
  async function openOnline(): Promise<void> {
    if (!(await openLink(`${address}/privacy`))) showToast({ message: t('noBrowser') });
  }
  return (
    <Screen title={t('privacy')} narrow>
      <Notice icon="shield" message={PRIVACY_POLICY.summary} />
      {PRIVACY_POLICY.sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Text variant="strong" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text tone="quiet">{text}</Text>
        </Card>
      ))}
      {address !== '' && (
        <Button variant="outline" icon="external-link" label={t('openPolicy')} onPress={openOnline} />
      )}
    </Screen>
  );
}
