import type { Collections } from '@/lib/records/collections';

/** Records without their repeated field names. Each row starts with the index of its list of fields. */
interface Table {
  shapes: string[][];
  rows: unknown[][];
}

export type Tables = Record<string, Table>;

function toTable(records: readonly object[]): Table {
  const shapes: string[][] = [];
  const shapeIndexes = new Map<string, number>();
  const rows = (records as readonly Record<string, unknown>[]).map((record) => {
    const fields = Object.keys(record).filter((field) => record[field] !== undefined);
    const signature = fields.join();
    if (!shapeIndexes.has(signature)) shapeIndexes.set(signature, shapes.push(fields) - 1);
    return [shapeIndexes.get(signature), ...fields.map((field) => record[field])];
  });
  return { shapes, rows };
}

function fromTable({ shapes, rows }: Table): object[] {
  return rows.map((row) => {
    const fields = shapes[row[0] as number]!;
    const record: Record<string, unknown> = {};
    for (let index = 0; index < fields.length; index++) record[fields[index]!] = row[index + 1];
    return record;
  });
}

export function toTables(collections: Partial<Collections>): Tables {
  const filled = Object.entries(collections).filter(([, records]) => records.length > 0);
  return Object.fromEntries(filled.map(([name, records]) => [name, toTable(records)]));
}

export function fromTables(tables: Tables): Partial<Collections> {
  return Object.fromEntries(Object.entries(tables).map(([name, table]) => [name, fromTable(table)]));
}
