import type { ComponentProps, ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';

interface Props extends ComponentProps<typeof Notice> {
  consent: ComponentProps<typeof Toggle>;
}

/** Something that the import waits on, and the box to tick for it to go ahead all the same. */
export function Holdup({ consent, ...notice }: Props): ReactElement {
  return (
    <>
      <Notice {...notice} />
      <Card>
        <Toggle checkbox {...consent} />
      </Card>
    </>
  );
}
