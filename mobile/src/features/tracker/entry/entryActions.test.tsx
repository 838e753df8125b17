import fc from 'fast-check';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { buy, deposit } from '@/lib/ledger/testing/build';
import { copyStrategy, putStrategy, removeStrategy } from '@/lib/tracker/changes';
import { periodsOf } from '@/lib/tracker/log';
import { standingOf } from '@/lib/tracker/state';
import { entry, strategy, weights } from '@/lib/tracker/testing/builders';
import { removeVersion } from '@/lib/tracker/versions';
import { newId } from '@/services/ids';
import { getRecords } from '@/store/records';
import { resetStore } from '@/store/testing/resetStore';
import { saveWithUndo } from '@/kits/saving/saveWithUndo';
import { strategyFrom } from '../strategyForm';
import { addEntries, deleteEntry, editEntry, resetWithPortfolio } from './entryActions';

jest.mock('@/components/ui/confirm');
jest.mock('@/components/ui/toast');

const transactions = [deposit('2024-01-02', 5000), buy('2024-01-02', 'ALFA', 10, 100)];
const STATE_TYPES = ['pause', 'resume', 'reset'];

const step = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'add',
    'add',
    'move',
    'delete',
    'undo',
    'revise',
    'unrevise',
    'copy',
    'drop',
    'both',
  ),
  type: fc.constantFrom(
    'observation',
    'drift',
    'trade',
    'fee',
    'pause',
    'pause',
    'resume',
    'resume',
    'reset',
  ),
  date: fc.integer({ min: 1, max: 5 }).map((month) => `2024-0${month}-01`),
  pick: fc.nat(99),
  agrees: fc.boolean(),
});

async function perform({ action, type, date, pick }) {
  const { targets, trackerEntries } = getRecords();
  const target = targets[pick % targets.length];
  const chosen = trackerEntries[pick % trackerEntries.length];
  const source = type === 'trade' && pick % 2 ? { transactionId: transactions[1].id } : {};

  if (action === 'add') await addEntries([entry(type, date, source)], target.id);
  if (action === 'move' && chosen) await editEntry(chosen, { ...chosen, date });
  if (action === 'delete' && chosen) await deleteEntry(chosen);
  if (action === 'both') await resetWithPortfolio(entry('reset', date), target.id);
  if (action === 'undo') jest.mocked(showToast).mock.lastCall?.[0].action?.onPress();
  if (action === 'copy')
    saveWithUndo(putStrategy(copyStrategy(target, targets, { ...target, id: newId() })), '');
  if (action === 'drop' && targets.length > 1) saveWithUndo(removeStrategy(target.id, trackerEntries), '');
  if (action === 'unrevise' && target.earlierVersions.length > 0)
    saveWithUndo(putStrategy(removeVersion(target, pick % 2)), '');
  if (action === 'revise') {
    const items = weights({ ALFA: pick, BRVO: 100 - pick });
    saveWithUndo(putStrategy(strategyFrom({ ...target, items, rhythm: 'never', since: date }, target)), '');
  }
}

function expectStateToFollowTheLog({ targets, trackerEntries }) {
  for (const target of targets) {
    const sequence = trackerEntries
      .filter(({ targetId, type }) => targetId === target.id && STATE_TYPES.includes(type))
      .sort((a, b) => a.date.localeCompare(b.date) || a.seq - b.seq)
      .map(({ type }) => type);
    expect(sequence.join(' ')).not.toMatch(/pause pause|(^|resume |reset )resume/);
    expect(standingOf(periodsOf(target, trackerEntries))).toMatchObject({
      state: sequence.at(-1) === 'pause' ? 'paused' : 'active',
      period: sequence.filter((type) => type === 'reset').length + 1,
    });
  }
}

test('only a confirmed portfolio reset changes the ledger, and the state follows the last pause, resume or reset', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      resetStore({ put: { transactions, targets: [strategy({ startDate: '2024-02-01' })] } });
      jest.mocked(showToast).mockClear();
      let ledgerAfterUndo = transactions;

      for (const next of steps) {
        const before = getRecords();
        jest.mocked(confirm).mockResolvedValue(next.agrees);
        await perform(next);
        const after = getRecords();

        // A reset between a pause and its resume is refused, and the portfolio's reset with it.
        if (next.action === 'both' && next.agrees && after.trackerEntries !== before.trackerEntries) {
          expect(after.transactions).toEqual([
            ...before.transactions,
            expect.objectContaining({ type: 'reset' }),
          ]);
        } else if (next.action === 'undo' && after !== before) {
          expect(after.transactions).toEqual(ledgerAfterUndo);
        } else {
          expect(after.transactions).toBe(before.transactions);
        }
        if (after !== before) ledgerAfterUndo = before.transactions;
        if (next.action === 'revise') expect(after.trackerEntries).toBe(before.trackerEntries);
        expectStateToFollowTheLog(after);
      }
    }),
    { seed: 1, numRuns: 80 },
  ));

test('a pause in the middle of a log goes only together with its resume', async () => {
  const log = [entry('pause', '2024-02-01'), entry('resume', '2024-03-01'), entry('pause', '2024-04-01')];
  resetStore({ put: { targets: [strategy()], trackerEntries: log } });

  jest.mocked(confirm).mockResolvedValue(false);
  expect(await deleteEntry(log[0])).toEqual({ status: 'declined' });
  jest.mocked(confirm).mockResolvedValue(true);
  await deleteEntry(log[1]);
  expect(getRecords().trackerEntries).toEqual([log[2]]);
});

test('the portfolio is reset with the strategy or not at all', async () => {
  const trackerEntries = [entry('pause', '2024-02-01'), entry('resume', '2024-04-01')];
  resetStore({ put: { transactions, targets: [strategy()], trackerEntries } });
  jest.mocked(confirm).mockResolvedValue(true);

  expect((await resetWithPortfolio(entry('reset', '2024-03-01'), 'core')).status).toBe('refused');
  expect(getRecords()).toMatchObject({ transactions, trackerEntries });

  await resetWithPortfolio(entry('reset', '2024-05-01'), 'core');
  expect(getRecords().transactions.at(-1)).toMatchObject({
    type: 'reset',
    id: getRecords().trackerEntries.at(-1).transactionId,
  });
});
