import type { Reportable, ReportContents } from '@/kits/analysis/analysis';
import { readBody } from '@/kits/analysis/reportBody';
import { readReportBody } from '@/store/records';

export interface OpenedReport extends ReportContents {
  label: string;
  sample: boolean;
}

/** Reads what was frozen and nothing else. Null when the body is missing or damaged. */
export function openReport({ label, readReport }: Reportable, id: string): OpenedReport | null {
  const body = readBody(readReportBody(id) ?? '');
  const contents = body && readReport(body.frozen, body.version);
  return contents && { ...contents, label, sample: body.sample };
}
