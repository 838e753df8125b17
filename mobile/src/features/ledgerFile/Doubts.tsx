import type { ReactElement } from 'react';
import { Holdup } from './Holdup';
import { t } from './strings';
import { tDoubt } from './termStrings';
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
    <Holdup
      kind="warning"
      title={t('doubts')}
      message={sentences.join('\n\n')}
      actions={[{ label: t('showDoubted'), onPress: onShow }]}
      consent={{
        label: t('acceptDoubts'),
        detail: t('acceptDoubtsDetail'),
        value: answers.checkedDoubts === doubts,
        onChange: (isChecked) => answer({ checkedDoubts: isChecked ? doubts : undefined }),
      }}
    />
  );
}
