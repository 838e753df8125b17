import { answerHistory, answerQuote, sourceOf } from './answers';
import { flatHistory, FOUR_FOR_ONE, jumpingHistory, quoteOf } from './testing/market';

const levels = (series: number[] | null) => [...new Set(series)];

test('a confirmed suspect adjusts the closes, and the adjusted closes only where they jump too', () => {
  const source = jumpingHistory();
  const answered = answerHistory({ ...source, adjClose: source.close.map((close) => close / 2) }, [
    FOUR_FOR_ONE,
  ]);
  expect(answered).toMatchObject({ splits: [FOUR_FOR_ONE], suspectedSplits: [] });
  expect([levels(answered.close), levels(answered.adjClose)]).toEqual([[100], [50]]);
  const smooth = { ...source, adjClose: source.close.map(() => 90) };
  expect(levels(answerHistory(smooth, [FOUR_FOR_ONE]).adjClose)).toEqual([90]);
});

test('a real move only closes the question', () => {
  const source = jumpingHistory();
  expect(answerHistory(source, [{ ...FOUR_FOR_ONE, ratio: null }])).toEqual({
    ...source,
    suspectedSplits: [],
  });
});

test('an answer is not applied twice, nor to a file that has been adjusted since', () => {
  const source = jumpingHistory();
  const twice = answerHistory(answerHistory(source, [FOUR_FOR_ONE]), [FOUR_FOR_ONE]);
  expect([levels(twice.close), sourceOf(twice) === source]).toEqual([[100], true]);
  expect(levels(answerHistory(flatHistory(100, null), [FOUR_FOR_ONE]).close)).toEqual([100]);
});

test('closes that jump by a told split are adjusted, though the source suspected nothing', () => {
  const source = { ...jumpingHistory(150), suspectedSplits: undefined };
  expect(levels(answerHistory(source, [{ ...FOUR_FOR_ONE, ratio: '3:2' }]).close)).toEqual([100]);
});

test('what the source reports for those days stands', () => {
  const source = flatHistory(100, [FOUR_FOR_ONE]);
  expect(answerHistory(source, [{ date: '2024-03-06', ratio: '5:1' }])).toBe(source);
});

test('worked-out dividends are multiplied back through a split that the closes already count', () => {
  const dividends = ['2024-02-01', '2024-05-01'].map((date) => ({ date, amount: 0.3 }));
  const amounts = (source) =>
    answerHistory({ ...source, dividends }, [FOUR_FOR_ONE]).dividends!.map(({ amount }) => amount);
  expect(amounts({ ...flatHistory(100, null), dividendsDerived: true })).toEqual([1.2, 0.3]);
  expect(amounts({ ...jumpingHistory(), dividendsDerived: true })).toEqual([0.3, 0.3]);
  expect(amounts(flatHistory(100, null))).toEqual([0.3, 0.3]);
});

test("on the day of a confirmed suspect, a quote's change is from the divided close", () => {
  const quote = quoteOf(102, FOUR_FOR_ONE.date, { change: -298, suspectedSplits: [FOUR_FOR_ONE] });
  expect(answerQuote(quote, [FOUR_FOR_ONE])).toMatchObject({
    change: 2,
    changePct: 2,
    splits: [FOUR_FOR_ONE],
    suspectedSplits: [],
  });
});
