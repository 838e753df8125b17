import type { ReactElement } from 'react';
import type { Fact } from '@/components/ui/Facts';
import type { Glyph } from '@/components/ui/Icon';
import type { PageName } from '@/constants/routes';
import type { ReportSection } from '@/kits/results/sections';
import type { AnalysisKind, Report, Setup } from '@/lib/records/analysis';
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

/** All that saved reports know of one kind of result. */
export interface Reportable {
  kind: Report['kind'];
  /** Names a setup or report of this kind. */
  label: string;
  icon: Glyph;
  /** Null when what was frozen is damaged. A report is never rewritten, so this reads every `version`. */
  readReport(frozen: unknown, version: number): ReportContents | null | Promise<ReportContents | null>;
}

export type Reportables = Record<Report['kind'], Reportable>;

/** A kind of result that has inputs of its own: what the hub and saved setups also need. */
export interface Analysis<Params = Setup['params'], Draft = unknown> extends Reportable {
  kind: AnalysisKind;
  tool: { title: string; purpose: string; route: Extract<PageName, Capitalize<AnalysisKind>> };
  draft: Pick<Preference<Draft>, 'get' | 'subscribe'>;
  freshDraft: Draft;
  loadDraft(params: Params): void;
  describeDraft(draft: Draft, records: Records): Fact[];
  describeParams(params: Params, records: Records): Fact[];
}

export type Analyses = Record<AnalysisKind, Analysis>;

export function describeSaved({ label }: Reportable, instant: string): string {
  return t('detail', { kind: label, time: format.moment(instant) });
}
