import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/screens/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Inline, Stack } from '@/components/ui/layout';
import { Blank, Skeleton } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import type { ScreenProps } from '@/constants/routes';
import { useGo } from '@/hooks/useGo';
import type { Reportables } from '@/kits/analysis/analysis';
import type { ReportSection } from '@/kits/results/sections';
import type { Report } from '@/lib/records/analysis';
import { shareImage } from '@/services/capture';
import { t as tExample, useInExample } from '@/services/example';
import { format } from '@/services/locale';
import { sharePdf } from '@/services/print';
import { useRecords } from '@/store/records';
import { type OpenedReport, useOpenedReport } from './openReport';
import { printDocument, type ReportHeading } from './print/document';
import { HiddenPicture } from './print/HiddenPicture';
import { layOutPicture, type Picture } from './print/picture';
import { removeReport } from './removeReport';
import { t } from './strings';

export function ReportScreen({
  route,
  reportables,
}: ScreenProps<'Report'> & { reportables: Reportables }): ReactElement {
  const go = useGo();
  const report = useRecords((records) => records.reports.find(({ id }) => id === route.params.id));
  const opened = useOpenedReport(report && reportables[report.kind], route.params.id);
  if (report && opened) return <FrozenReport report={report} opened={opened} />;

  return (
    <Screen title={t('report')}>
      {report && opened === undefined ? (
        <Skeleton />
      ) : report ? (
        <Blank
          icon="exclamation-triangle"
          tone="warning"
          title={t('damagedTitle')}
          message={t('damagedMessage')}
          action={{ label: t('delete'), onPress: () => void removeReport(report) }}
        />
      ) : (
        <Blank
          icon="file-text-o"
          title={t('goneTitle')}
          action={{ label: t('seeReports'), onPress: () => go.popTo('Reports') }}
        />
      )}
    </Screen>
  );
}

function FrozenReport({ report, opened }: { report: Report; opened: OpenedReport }): ReactElement {
  const view = useRef<View>(null);
  const [painting, setPainting] = useState<{ picture: Picture; onLayout: () => void } | null>(null);
  const marks = [useInExample() && tExample('madeUp'), opened.sample && t('sample')];
  const heading: ReportHeading = {
    title: report.name,
    subtitle: t('subtitle', { kind: opened.label, time: format.moment(report.createdAt) }),
    mark: marks.filter(Boolean).join(' · ') || null,
  };
  const sections = (): ReportSection[] => [
    { label: t('inputs'), facts: opened.inputs },
    ...opened.sections(),
    t('simulated'),
  ];
  async function sharePicture(): Promise<void> {
    const picture = layOutPicture(heading, sections());
    await new Promise<void>((onLayout) => setPainting({ picture, onLayout }));
    await shareImage(report.name, view).finally(() => setPainting(null));
  }

  return (
    <Screen
      title={t('report')}
      footer={
        <Inline>
          <ShareButton
            kind="sharePdf"
            share={() => sharePdf(report.name, printDocument(heading, sections()))}
          />
          <ShareButton kind="shareImage" share={sharePicture} />
        </Inline>
      }
    >
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {heading.title}
        </Text>
        <Text variant="small" tone="quiet">
          {heading.subtitle}
        </Text>
        <Inline wrap>
          <Badge label={t('readOnly')} />
          {heading.mark !== null && <Badge tone="warning" label={heading.mark} />}
        </Inline>
      </Stack>
      {opened.results}
      <Section title={t('inputs')}>
        <Card>
          <Facts facts={opened.inputs} />
        </Card>
      </Section>
      {painting && <HiddenPicture ref={view} {...painting} />}
    </Screen>
  );
}

function ShareButton(props: { kind: 'sharePdf' | 'shareImage'; share: () => Promise<void> }): ReactElement {
  const { kind, share } = props;
  const [busy, setBusy] = useState(false);

  async function press(): Promise<void> {
    setBusy(true);
    try {
      await share();
    } catch {
      showToast({ message: t('notShared'), important: true });
    }
    setBusy(false);
  }

  const icon = kind === 'sharePdf' ? 'file-pdf-o' : 'file-image-o';
  return <Button grow busy={busy} icon={icon} label={t(kind)} onPress={press} />;
}
