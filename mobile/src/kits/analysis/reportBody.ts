import { z } from 'zod';

const bodySchema = z.object({ sample: z.boolean(), frozen: z.unknown() });

/** `frozen` holds the inputs and results, in the shape that the report's kind gives them. */
type ReportBody = z.infer<typeof bodySchema>;

export function writeBody(body: ReportBody): string {
  return JSON.stringify(body);
}

/** Null when the text is damaged. */
export function readBody(text: string): ReportBody | null {
  try {
    return bodySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
