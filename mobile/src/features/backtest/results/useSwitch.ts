import { type ComponentType, useState } from 'react';
import type { ChoiceProps } from '@/components/ui/Chips';
import { t } from './strings';

type Wording = Parameters<typeof t>[0];

/** One of several views, the first to begin with, and the chips or segments that choose it. Each is named by its label's key. */
export function useSwitch<Name extends Wording, Props>(
  views: Record<Name, ComponentType<Props>>,
): { Shown: ComponentType<Props>; choice: Omit<ChoiceProps<Name>, 'label'> } {
  const names = Object.keys(views) as Name[];
  const [value, onChange] = useState(names[0]!);
  const options = names.map((name) => ({ value: name, label: t(name) }));
  return { Shown: views[value], choice: { options, value, onChange } };
}
