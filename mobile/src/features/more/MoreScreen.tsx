import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screens/Screen';
import { Card, Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Chips';
import { confirm } from '@/components/ui/confirm';
import { Divider } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/toast';
import { useConnection } from '@/hooks/queries/connection';
import { useGo } from '@/hooks/useGo';
import { isCurrency } from '@/lib/currencies';
import { settingsSchema } from '@/lib/records/settings';
import { useInExample } from '@/services/example';
import { format } from '@/services/locale';
import { useRecords } from '@/store/records';
import { eraseEverything } from '@/store/wholeStore';
import { useLastBackupText } from '@/kits/backup/useLastBackupText';
import { LockSwitch } from './LockSwitch';
import { saveQuietly } from '@/kits/saving/saveWithUndo';
import { CurrencySheet } from './CurrencySheet';
import { ServerSheet } from './ServerSheet';
import { t } from './strings';
import { TaxRatesSheet } from '@/kits/taxRates/TaxRatesSheet';

const THEMES = settingsSchema.shape.theme.options.map((value) => ({ value, label: t(value) }));

function ThemeSection(): ReactElement {
  const theme = useRecords((records) => records.settings.theme);
  return (
    <Section title={t('theme')}>
      <Segments
        label={t('theme')}
        options={THEMES}
        value={theme}
        onChange={(chosen) => saveQuietly({ settings: { theme: chosen } })}
      />
    </Section>
  );
}

function PortfolioSection(): ReactElement {
  const go = useGo();
  const settings = useRecords((records) => records.settings);
  const currencyFixed =
    useRecords((records) => records.transactions.length > 0) && isCurrency(settings.baseCurrency);
  const currencyOpen = isCurrency(settings.baseCurrency) ? 'currencyOpen' : 'currencyUnknown';
  const address = useConnection((connection) => connection.address);
  const [sheet, setSheet] = useState<'currency' | 'tax' | 'server' | null>(null);
  const close = (): void => setSheet(null);
  const taxDetail = t('taxDetail', {
    short: format.quantity(settings.taxRateShortPct),
    long: format.quantity(settings.taxRateLongPct),
    days: t('days', { count: settings.longTermDays }),
  });
  return (
    <Section title={t('portfolio')}>
      <Card flush>
        <ListRow
          bare
          icon="money"
          title={t('currency')}
          detail={t(currencyFixed ? 'currencyFixed' : currencyOpen, { currency: settings.baseCurrency })}
          onPress={currencyFixed ? undefined : () => setSheet('currency')}
        />
        <Divider />
        <ListRow
          bare
          icon="gift"
          title={t('dividends')}
          detail={t(`dividends.${settings.dividends}`)}
          onPress={() => go.navigate('Dividends')}
        />
        <Divider />
        <ListRow bare icon="percent" title={t('tax')} detail={taxDetail} onPress={() => setSheet('tax')} />
        <Divider />
        <ListRow
          bare
          icon="server"
          title={t('server')}
          detail={address || t('noServer')}
          onPress={() => setSheet('server')}
        />
      </Card>
      {sheet === 'currency' && <CurrencySheet current={settings.baseCurrency} onClose={close} />}
      {sheet === 'tax' && <TaxRatesSheet settings={settings} onClose={close} />}
      {sheet === 'server' && <ServerSheet onClose={close} />}
    </Section>
  );
}

function DataSection(): ReactElement {
  const go = useGo();
  const lastBackup = useLastBackupText();
  const inExample = useInExample();

  async function erase(): Promise<void> {
    const message = t('eraseMessage', { lastBackup });
    if (!(await confirm({ title: t('eraseTitle'), message, yes: t('eraseYes'), danger: true }))) return;
    if (!(await eraseEverything())) return showToast({ message: t('notErased'), important: true });
    showToast({ message: t('erased') });
  }
  return (
    <Section title={t('yourData')}>
      <Card flush>
        <ListRow
          bare
          icon="database"
          title={t('backup')}
          detail={inExample ? t('notInExample') : lastBackup}
          onPress={() => go.navigate('Backup')}
        />
        <Divider />
        <ListRow
          bare
          icon="undo"
          title={t('changes')}
          detail={t('changesDetail')}
          onPress={() => go.navigate('Changes')}
        />
        <Divider />
        <ListRow
          bare
          icon="trash"
          iconTone={inExample ? 'quiet' : 'loss'}
          title={t('erase')}
          detail={t(inExample ? 'notInExample' : 'eraseDetail')}
          onPress={inExample ? undefined : () => void erase()}
        />
      </Card>
    </Section>
  );
}

export function MoreScreen(): ReactElement {
  const go = useGo();
  const inExample = useInExample();
  return (
    <Screen title={t('title')} narrow>
      <ThemeSection />
      <Section title={t('security')}>
        <LockSwitch />
      </Section>
      <DataSection />
      <PortfolioSection />
      <Section title={t('about')}>
        <Card flush>
          {!inExample && (
            <>
              <ListRow
                bare
                icon="eye"
                title={t('example')}
                detail={t('exampleDetail')}
                onPress={() => go.navigate('Example')}
              />
              <Divider />
            </>
          )}
          <ListRow
            bare
            icon="shield"
            title={t('privacy')}
            detail={t('privacyDetail')}
            onPress={() => go.navigate('Privacy')}
          />
          <Divider />
          <ListRow
            bare
            icon="info"
            title={t('version')}
            value={Constants.expoConfig?.version}
            valueTone="quiet"
          />
        </Card>
      </Section>
    </Screen>
  );
}
