import { defineArticle } from './article';

export const BASICS_ARTICLES = [
  defineArticle('orders-and-fees', {
    title: 'Orders and fees',
    summary: 'What a trade costs, and how fees move your break-even price.',
    sections: {
      'Market and limit orders':
        'At a broker, a market order trades at once at the best price on offer. A limit order trades only at your price or better, and may never trade. This app sends no orders: it records a simulated trade at the price you give.',
      'What a buy costs':
        'A buy costs quantity × price, plus the fee. Ten shares at 100 with a fee of 5 cost 1,005, or 100.50 a share. If selling costs another 5, the price must reach 101 before you break even.',
      'Costs that are not on the bill':
        'Buyers pay the ask and sellers get the lower bid. The gap between them is the spread. The price can also move before your order is filled, which is called slippage. A quote shows neither, so real trades tend to be a little worse than simulated ones.',
      'Small trades pay most': 'A fee of 5 is 5% of a trade of 100, but 0.05% of a trade of 10,000.',
    },
  }),
  defineArticle('fifo', {
    title: 'Lots and FIFO',
    summary: 'Which shares you sold, and why that decides your gain.',
    sections: {
      'Each buy is a lot':
        'A lot remembers its date, its quantity and its cost, fee included. FIFO means first in, first out: a sell takes shares from the oldest lot first.',
      'An example':
        'Buy 10 at 100, then 10 at 120, with no fees. Sell 15 at 130 for 1,950. The sell uses all of the first lot (1,000) and half of the second (600), so the realized gain is 350. Five shares remain, at a cost of 120 each.',
      'Realized and unrealized':
        'A gain is realized when you sell. Until then it is unrealized, and changes with the price. At 130, the five remaining shares have an unrealized gain of 50.',
      'Why it matters for tax':
        'A lot’s date decides whether its gain is short-term or long-term, so one sell can have both. Some countries and brokers match shares in other ways, such as average cost, and get different figures.',
    },
  }),
  defineArticle('diversification', {
    title: 'Diversification',
    summary: 'Spreading money so that no single failure decides the result.',
    sections: {
      'Weight sets the damage':
        'If a share halves, it costs you 25% when it is half of your portfolio, and 2.5% when it is a twentieth.',
      'Different, not just many':
        'Ten companies in one industry tend to fall together. Spreading across industries, countries and kinds of asset helps more. Check funds for overlap, since two funds can hold the same large companies.',
      'What it cannot do':
        'Diversification reduces the risk of single companies, not of the whole market, and assets that usually move apart can fall together in a crisis. It also means that you will never do as well as your best holding.',
    },
  }),
  defineArticle('rebalancing', {
    title: 'Rebalancing',
    summary: 'Bringing a portfolio back to the weights you chose.',
    sections: {
      Drift:
        'Holdings grow at different speeds, so their weights drift. Start with 6,000 in shares and 4,000 in bonds. If the shares rise by half, they are 9,000 of 13,000: 69% instead of 60%.',
      'Going back to target':
        'Sixty percent of 13,000 is 7,800, so you would sell 1,200 of shares and buy 1,200 of bonds. You can also rebalance without selling, by putting new cash into whatever is below its target.',
      'What it is for':
        'Rebalancing keeps your risk near what you chose. It does not promise a higher return: while one asset keeps winning, leaving it alone earns more.',
      'How often':
        'Common rules are once a year, or whenever a weight is five points from its target. Every trade can cost a fee, and every sell can bring tax.',
    },
  }),
  defineArticle('drawdown', {
    title: 'Drawdown',
    summary: 'How far a portfolio has fallen from its highest value so far.',
    sections: {
      'How it is measured':
        'Drawdown is value ÷ highest value so far − 1. A portfolio that peaked at 12,000 and is now at 9,000 has a drawdown of −25%. The maximum drawdown is the deepest such fall in a period.',
      'The way back is longer':
        'A fall of 25% needs a rise of 33% to recover. A fall of 50% needs a rise of 100%.',
      'How to use it':
        'Look at how long a drawdown lasted as well as how deep it went. Turn the percentage into your own money, and ask whether you would have held on. The next fall can be deeper than any in the record.',
    },
  }),
  defineArticle('backtest-limits', {
    title: 'What a backtest cannot tell you',
    summary: 'It shows one past, for assets that you chose with hindsight.',
    sections: {
      'You already know the winners':
        'The companies that come to mind today are those that survived and grew. Those that failed are often missing from the data altogether. A backtest of today’s favorites flatters them.',
      'Trying until it works':
        'Try enough weights and dates and one mix will look excellent by chance. Prefer results that hold when you move the start date or change the weights a little.',
      'What it leaves out':
        'A backtest here trades fractions of shares at daily closes. It counts the fee and slippage that you enter, but not tax or inflation, and it counts dividends only where the data has them.',
      'It never loses its nerve':
        'A backtest follows its rules through every crash. Use it to compare risks and costs, not as a forecast.',
    },
  }),
];
