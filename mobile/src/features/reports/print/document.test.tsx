import { printDocument } from './document';

const HOSTILE = '<img src=x onerror="alert(1)">&\'';

test('every name and figure stays text', () => {
  const html = printDocument({ title: HOSTILE, subtitle: HOSTILE, mark: HOSTILE }, [
    HOSTILE,
    { label: HOSTILE, facts: [{ label: HOSTILE, value: HOSTILE }] },
    { label: HOSTILE, columns: [HOSTILE], lines: [{ cells: [HOSTILE, { text: HOSTILE }] }] },
    {
      label: HOSTILE,
      days: ['2025-01-02', '2025-01-03'],
      tracks: [{ label: HOSTILE, values: [1, 2] }],
      formatTick: () => HOSTILE,
    },
  ]);
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&#60;img src=x onerror=&#34;alert(1)&#34;&#62;&#38;&#39;</h1>');
});

test('a chart has a line and a legend entry for each series, and its dates', () => {
  const html = printDocument({ title: 'Run', subtitle: '', mark: null }, [
    {
      label: 'Value',
      days: ['2025-01-02', '2025-01-03', '2025-01-06'],
      tracks: [
        { label: 'Portfolio', values: [100, 90, 120] },
        { label: 'Benchmark', values: [100, 101, 102] },
      ],
      formatTick: String,
    },
  ]);
  expect(html.match(/<path d="M[\d.,]+L[\d.,]+L[\d.,]+" fill="none"/g)).toHaveLength(2);
  for (const text of ['Portfolio', 'Benchmark', '2 Jan 2025', '6 Jan 2025']) expect(html).toContain(text);
  expect(html).not.toMatch(/NaN|<mark/);
});
