import { useEffect, useState } from 'react';
import type { Reportable, ReportContents } from '@/kits/analysis/analysis';
import { readBody } from '@/kits/analysis/reportBody';
import { loadReportBody } from '@/store/records';

export interface OpenedReport extends ReportContents {
  label: string;
  sample: boolean;
}

/** Reads what was frozen and nothing else. Null when the body is missing or damaged. */
export async function openReport(
  { label, readReport }: Reportable,
  id: string,
): Promise<OpenedReport | null> {
  const body = readBody((await loadReportBody(id)) ?? '');
  const contents = body && (await readReport(body.frozen, body.version));
  return contents && { ...contents, label, sample: body.sample };
}

/** Undefined while it loads. */
export function useOpenedReport(
  reportable: Reportable | undefined,
  id: string,
): OpenedReport | null | undefined {
  const [loaded, setLoaded] = useState<{ id: string; opened: OpenedReport | null }>();
  useEffect(() => {
    if (reportable) void openReport(reportable, id).then((opened) => setLoaded({ id, opened }));
  }, [reportable, id]);
  return loaded?.id === id ? loaded.opened : undefined;
}
