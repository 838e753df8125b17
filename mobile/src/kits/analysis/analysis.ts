import type { ReactElement } from 'react';
import type { Fact } from '@/components/ui/Facts';
import type { Glyph } from '@/components/ui/Icon';
import type { PageName } from '@/constants/routes';
import type { ReportSection } from '@/kits/results/sections';
import type { AnalysisKind, Setup } from '@/lib/records/analysis';
import type { Records } from '@/lib/records/collections';
import { format } from '@/services/locale';
import type { Preference } from '@/store/preferences';
import { t } from './strings';

export interface ReportContents {
  inputs: Fact[];
  /** The view that showed the results when they were new. */
  results: ReactElement;
  sections(): ReportSection[];
}

/** All that the hub, saved setups and reports know of one kind of analysis. */
export interface Analysis<Params = Setup['params'], Draft = unknown> {
  kind: AnalysisKind;
  /** Names a setup or report of this kind. */
  label: string;
  icon: Glyph;
  tool: { title: string; purpose: string; route: Extract<PageName, Capitalize<AnalysisKind>> };
  draft: Pick<Preference<Draft>, 'get' | 'subscribe'>;
  freshDraft: Draft;
  loadDraft(params: Params): void;
  describeDraft(draft: Draft, records: Records): Fact[];
  describeParams(params: Params, records: Records): Fact[];
  /** Null when what was frozen is damaged. A report is never rewritten, so this reads every `version`. */
  readReport(frozen: unknown, version: number): ReportContents | null;
}

export type Analyses = Record<AnalysisKind, Analysis>;

export function describeSaved({ label }: Analysis, instant: string): string {
  return t('detail', { kind: label, time: format.moment(instant) });
}
