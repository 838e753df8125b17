import { type ComponentType, useState } from 'react';
import type { ChoiceProps } from '@/components/ui/Chips';

/** One of several views, the first to begin with, and the chips or segments that choose it. */
export function useSwitch<Name extends string, Props>(
  views: Record<Name, ComponentType<Props>>,
  labelOf: (name: NoInfer<Name>) => string,
): { Shown: ComponentType<Props>; choice: Omit<ChoiceProps<Name>, 'label'> } {
  const names = Object.keys(views) as Name[];
  const [value, onChange] = useState(names[0]!);
  const options = names.map((name) => ({ value: name, label: labelOf(name) }));
  return { Shown: views[value], choice: { options, value, onChange } };
}
