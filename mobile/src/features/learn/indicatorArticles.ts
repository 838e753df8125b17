import { defineArticle } from './article';

export const INDICATOR_ARTICLES = [
  defineArticle('ema', {
    title: 'EMA: exponential moving average',
    summary: 'A smoothed price that gives recent bars the most weight.',
    sections: {
      'How it is built':
        'The first value is the plain average of the first closes, 20 of them by default. Each later value moves part of the way towards the new close: 2 ÷ (period + 1) of the distance.',
      'An example':
        'A 20-bar EMA stands at 100 and the next close is 121. The EMA moves 2 ÷ 21 of the 21 between them, to 102.',
      'How people read it':
        'A price above a rising EMA is in an uptrend; a price below a falling one is in a downtrend. A short period follows the price closely. A long one ignores more noise and turns later.',
      'Where it misleads':
        'An average always lags. When the price moves sideways it crosses its EMA again and again, and trading each crossing mostly produces fees. A period counts bars, so 20 means minutes on an intraday chart and days on a daily one.',
    },
  }),
  defineArticle('bollinger', {
    title: 'Bollinger Bands',
    summary: 'A moving average with bands that widen when the price swings more.',
    sections: {
      'How they are built':
        'The middle line is the plain average of the last 20 closes. The upper and lower bands lie two standard deviations of those closes above and below it. You can change both numbers.',
      'An example':
        'If the last 20 closes average 50 with a standard deviation of 1.50, the bands are at 53 and 47.',
      'How people read them':
        'Narrow bands mean a calm market and wide bands a volatile one. A close outside a band is unusual compared with the recent past.',
      'Where they mislead':
        'Unusual does not mean about to reverse: in a strong trend the price can follow one band for weeks. Narrow bands often come before a large move, but say nothing about its direction.',
    },
  }),
  defineArticle('macd', {
    title: 'MACD',
    summary: 'The gap between a fast and a slow average, as a measure of momentum.',
    sections: {
      'How it is built':
        'MACD stands for moving average convergence divergence. The MACD line is the 12-bar EMA minus the 26-bar EMA. The signal line is a 9-bar EMA of the MACD line. The histogram is the MACD line minus the signal line.',
      'An example':
        'With a fast EMA of 104 and a slow EMA of 101, the MACD line is 3. If the signal line is 2.20, the histogram is 0.80.',
      'How people read it':
        'Above zero, recent prices are higher than older ones. When the MACD line crosses above its signal line the histogram turns positive, which is read as momentum building. A crossing below is read as momentum fading.',
      'Where it misleads':
        'MACD is measured in money, so 3 is large for a share at 30 and small for one at 3,000. Do not compare it between shares. It is built from averages, so it lags, and it crosses often in a flat market.',
    },
  }),
  defineArticle('rsi', {
    title: 'RSI: relative strength index',
    summary: 'How much of the recent movement was upward, from 0 to 100.',
    sections: {
      'How it is built':
        'Each bar closes with a gain or a loss. Gains and losses are averaged separately over 14 bars, with older bars fading out gradually. RSI is 100 × average gain ÷ (average gain + average loss).',
      'An example':
        'An average gain of 0.60 and an average loss of 0.20 give 100 × 0.60 ÷ 0.80, an RSI of 75.',
      'How people read it':
        'At 50, gains and losses balance. By convention, above 70 is called overbought and below 30 oversold.',
      'Where it misleads':
        'Those words describe the recent past, not what a company is worth. A rising share can stay above 70 for months, and a failing one can be oversold all the way down.',
    },
  }),
  defineArticle('kdj', {
    title: 'KDJ',
    summary: 'Where the close sits within the recent range of highs and lows.',
    sections: {
      'How it is built':
        'The raw value places the close between the lowest low (0) and the highest high (100) of the last 9 bars. K moves a third of the way towards the raw value each bar, and D a third of the way towards K. J is 3 × K − 2 × D.',
      'An example':
        'The range is 40 to 50 and the close is 48, so the raw value is 80. If K and D were both 50, K becomes 60, D becomes 53.33 and J is 73.33.',
      'How people read it':
        'Above 80 the price keeps closing near the top of its range, and below 20 near the bottom. K crossing D is read as a turn. J exaggerates the gap between them, and can go above 100 or below 0.',
      'Where it misleads':
        'KDJ reacts quickly, so it gives many false turns. In a steady trend it stays at one extreme while the price carries on.',
    },
  }),
];
