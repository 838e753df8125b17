import { useState } from 'react';

/** The record with `id`, or what it last was. A form for one that another tab deletes so keeps what was typed. */
export function useLastKnown<Value extends { id: string }>(
  id: string | undefined,
  record: Value | undefined,
): Value | undefined {
  const [known, setKnown] = useState(record);
  if (record && record !== known) setKnown(record);
  return record ?? (known?.id === id ? known : undefined);
}
