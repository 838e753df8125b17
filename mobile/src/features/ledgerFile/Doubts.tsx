import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { t, tDoubt } from './strings';
import type { Import } from './useImport';
import { listed } from './wording';

/** Where the file disagrees with how it was read. The import waits until the user has looked. */
export function Doubts({ state, onShow }: { state: Import; onShow: () => void }): ReactElement | null {
  const { statement, answers, answer } = state;
  const doubts = statement?.contents?.doubts ?? [];
  if (doubts.length === 0) return null;
  const sentences = doubts.map(({ code, lines }) =>
    t('doubtedRows', { count: lines.length, lines: listed(lines), doubt: tDoubt(code) }),
  );
  return (
    <>
      <Notice
        kind="warning"
        title={t('doubts')}
        message={sentences.join('\n\n')}
        actions={[{ label: t('showDoubted'), onPress: onShow }]}
      />
      <Card>
        <Toggle
          checkbox
          label={t('acceptDoubts')}
          detail={t('acceptDoubtsDetail')}
          value={answers.checkedDoubts === doubts}
          onChange={(isChecked) => answer({ checkedDoubts: isChecked ? doubts : undefined })}
        />
      </Card>
    </>
  );
}
