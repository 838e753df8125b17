import { Fragment, useState, type ComponentProps, type ReactElement } from 'react';
import { Facts, type Fact } from './Facts';
import { FigureTile } from './FigureTile';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** How a figure was worked out: sentences, each followed by its sum in the user's own numbers. */
export interface Explanation {
  title: string;
  steps: { words: string; facts?: Fact[] }[];
}

export function ExplanationSheet({
  title,
  steps,
  onClose,
}: Explanation & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {steps.map(({ words, facts }) => (
        <Fragment key={words}>
          <Text variant="small">{words}</Text>
          {facts && <Facts facts={facts} />}
        </Fragment>
      ))}
    </Sheet>
  );
}

interface TileProps extends Omit<ComponentProps<typeof FigureTile>, 'onPress'> {
  /** Called only while the sheet is open, since it may read the whole ledger. */
  explain: () => Explanation;
}

export function ExplainedTile({ explain, ...tile }: TileProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FigureTile {...tile} onPress={() => setOpen(true)} />
      {open && <ExplanationSheet {...explain()} onClose={() => setOpen(false)} />}
    </>
  );
}
