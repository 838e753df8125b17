import { create } from 'zustand';
import { defineStrings } from './strings';

export const t = defineStrings('exampleMark', {
  mark: 'Example',
  madeUp: 'Example: made-up records',
  notSaved: 'Nothing here is saved',
  leave: 'Leave',
  leaveSpoken: 'Leave the example',
  entered: 'Try anything. Your own records are not touched.',
  left: 'You have left the example. These are your own records.',
});

/** Whether this tab shows the example in place of the investor's records. `store/example.ts` sets it. */
export const useInExample = create<boolean>(() => false);

export function markedName(name: string): string {
  return useInExample.getState() ? `${t('mark')} ${name}` : name;
}

/** The example exports no text but CSV, whose readers pass over a title line. */
export function markedText(text: string): string {
  return useInExample.getState() ? text.replace(/^\uFEFF?/, `$&${t('madeUp')}\r\n`) : text;
}
