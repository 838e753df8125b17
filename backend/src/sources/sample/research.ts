import { addDays } from '@stock-research/market/day';
import type { AnalystRating, Fundamental, Headline } from '@stock-research/market/schemas';
import { mondayOf, newYorkClock } from '../../prices/calendar';
import { roundTo } from '../../prices/series';
import { FUND } from './companies';
import { toTick } from './daily';
import { quoteAt, type Moment } from './moment';
import { randomFor } from './random';

const PUBLISHERS = [
  'Sample Market Wire',
  'The Example Ledger',
  'Imaginary Investor',
  'Fictional Finance Daily',
];
const FIRMS = [
  'Sample Securities',
  'Example Capital',
  'Imaginary Research',
  'Fictional Partners',
  'Mock Markets',
];
const RATINGS = ['strongSell', 'sell', 'hold', 'buy', 'strongBuy'] as const;
const DAYS_BETWEEN_STORIES = 3;

const COMPANY_STORIES = [
  ['reports quarterly results', 'Sales were close to forecasts, and the outlook for the year is unchanged.'],
  ['opens a second research site', 'The site is expected to be fully staffed within two years.'],
  ['signs a five-year supply deal', 'The agreement fixes the price of about a third of its purchases.'],
  [
    'sets out plans at its investor day',
    'Management wants wider margins and less debt by the end of the plan.',
  ],
  ['delays a product launch', 'Further testing moves the launch back by one quarter.'],
  ['refinances its bonds', 'The new bonds run four years longer, at a similar rate.'],
  ['faces higher costs', 'Wages and freight rose faster than its own prices in the last quarter.'],
] as const;

const FUND_STORIES = [
  ['publishes its holdings', 'The ten largest positions are little changed from the last report.'],
  ['sees steady inflows', 'Investors added more than they withdrew for a third month.'],
  ['completes its regular rebalance', 'About two percent of the portfolio changed hands.'],
  ['keeps its fee unchanged', 'The yearly review left the expense ratio where it was.'],
  ['tracks its index closely', 'The gap over the last year was smaller than its fee.'],
] as const;

export function newsAt({ company, session }: Moment): Headline[] {
  const stories = company.sector === FUND ? FUND_STORIES : COMPANY_STORIES;
  return stories.map(([event, summary], index) => {
    const day = addDays(mondayOf(session.day), -1 - index * DAYS_BETWEEN_STORIES);
    const random = randomFor(`news ${company.symbol} ${day}`);
    return {
      id: `${company.symbol}-${day}`,
      title: `${company.name} ${event}`,
      summary,
      publisher: random.pick(PUBLISHERS),
      publishedAt: newYorkClock(day)(Math.round(random.between(7 * 60, 18 * 60))),
      url: null,
    };
  });
}

export function fundamentalsAt(moment: Moment): Fundamental[] {
  const { company, daily, session } = moment;
  const { price } = quoteAt(moment);
  const random = randomFor(`fundamentals ${company.symbol}`);
  const shares = Math.round(random.between(8e9, 3e11) / Math.max(company.price, 20));
  const lastYear = [...daily.close.slice(-253, -1), price];
  const common: Fundamental[] = [
    { label: 'Dividend yield', value: company.yieldPct, unit: 'percent' },
    { label: '52-week high', value: toTick(Math.max(...lastYear)), unit: 'money' },
    { label: '52-week low', value: toTick(Math.min(...lastYear)), unit: 'money' },
    { label: 'Beta', value: company.beta, unit: 'ratio' },
  ];
  if (company.sector === FUND) {
    return [
      { label: 'Net assets', value: Math.round(shares * price), unit: 'money' },
      { label: 'Expense ratio', value: roundTo(random.between(0.03, 0.4), 2), unit: 'percent' },
      ...common,
    ];
  }
  const monthStart = daily.close[daily.times.findIndex((day) => day >= session.day.slice(0, 7)) - 1] ?? price;
  const earnings = toTick(monthStart / random.between(11, 34));
  const marginPct = roundTo(random.between(6, 28), 1);
  return [
    { label: 'Sector', value: company.sector, unit: 'text' },
    { label: 'Market value', value: Math.round(shares * price), unit: 'money' },
    { label: 'Shares outstanding', value: shares, unit: 'count' },
    { label: 'Earnings per share', value: earnings, unit: 'money' },
    { label: 'Price to earnings', value: roundTo(price / earnings, 1), unit: 'ratio' },
    { label: 'Revenue', value: Math.round((shares * earnings * 100) / marginPct), unit: 'money' },
    { label: 'Profit margin', value: marginPct, unit: 'percent' },
    ...common,
  ];
}

export function analystsAt({ company, daily }: Moment): AnalystRating[] {
  if (company.sector === FUND) return [];
  // Each firm in turn publishes on every tenth trading day.
  const latestTurn = Math.floor((daily.times.length - 2) / 10);
  const turns = FIRMS.map((_, age) => latestTurn - age).filter((turn) => turn >= 0);
  return turns.map((turn) => {
    const date = daily.times[turn * 10]!;
    const opinion = randomFor(`rating ${company.symbol} ${date}`).pick([0, 1, 2, 2, 2, 3, 3, 3, 4, 4]);
    return {
      firm: FIRMS[turn % FIRMS.length]!,
      rating: RATINGS[opinion]!,
      priceTarget: Number((daily.close[turn * 10]! * (0.82 + opinion * 0.11)).toPrecision(3)),
      date,
    };
  });
}
