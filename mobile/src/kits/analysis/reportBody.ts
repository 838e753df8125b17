import { z } from 'zod';
import { schemaVersion } from '@/lib/versions/migrate';

const bodySchema = z.object({ version: z.int().default(1), sample: z.boolean(), frozen: z.unknown() });

/** `frozen` holds the inputs and results, in the shape that the report's kind gave them in that `version`. */
type ReportBody = z.infer<typeof bodySchema>;

export function writeBody(body: Omit<ReportBody, 'version'>): string {
  return JSON.stringify({ version: schemaVersion(), ...body });
}

/** Null when the text is damaged. */
export function readBody(text: string): ReportBody | null {
  try {
    return bodySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
