import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useIsDownloading } from '@/hooks/queries/connection';
import { t } from './strings';
import { useHasLasted } from './useHasLasted';

const SHOWN_AFTER_MS = 500;

export function DownloadNotice(): ReactNode {
  const isShown = useHasLasted(useIsDownloading(), SHOWN_AFTER_MS);
  return (
    isShown && <Notice icon="cloud-download" title={t('downloadingNow')} message={t('downloadingDetail')} />
  );
}
