import type { ReactElement } from 'react';
import { Chips, type ChoiceProps } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { t } from './strings';

interface Props<Value> extends ChoiceProps<Value> {
  detail: string;
  onClose: () => void;
}

/** Says what one column or action is. It closes on a choice. */
export function ChoiceSheet<Value>({ detail, onClose, onChange, ...choice }: Props<Value>): ReactElement {
  function choose(value: Value): void {
    onChange(value);
    onClose();
  }
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <Text variant="small" tone="quiet">
        {`${detail} ${t('remembered')}`}
      </Text>
      <Chips {...choice} onChange={choose} />
    </Sheet>
  );
}
