import type { Bar } from '@stock-research/market/schemas';
import { newYorkClock, OPENING_MINUTE } from '../../prices/calendar';
import { toTick } from './daily';
import { randomFor, type Random } from './random';
import { SESSION_MINUTES } from './session';

/** A random walk of `steps` steps that ends exactly at `to`. It leaves `from` out. */
function bridge(random: Random, from: number, to: number, steps: number, stepSize: number): number[] {
  let position = 0;
  const walk = Array.from({ length: steps }, () => (position += random.normal() * stepSize));
  return walk.map((offset, step) => from + offset + ((to - from - position) * (step + 1)) / steps);
}

/** The price at each minute of a day, from its open by way of its high and low to its close. */
export function minutePrices(symbol: string, day: Bar): number[] {
  const random = randomFor(`${symbol} ${day.t}`);
  const firstLeg = Math.round(random.between(15, 130));
  const secondLeg = Math.round(random.between(110, 230));
  const [firstTurn, secondTurn] = day.c >= day.o ? [day.l, day.h] : [day.h, day.l];
  const stepSize = (day.h - day.l) / 45;
  const prices = [
    day.o,
    ...bridge(random, day.o, firstTurn, firstLeg, stepSize),
    ...bridge(random, firstTurn, secondTurn, secondLeg, stepSize),
    ...bridge(random, secondTurn, day.c, SESSION_MINUTES - firstLeg - secondLeg, stepSize),
  ].map((price) => Math.min(day.h, Math.max(day.l, toTick(price))));
  return [day.o, ...prices.slice(1, -1), day.c];
}

/** The bar that the minutes `from` to `to` of a day make. */
export function barOfMinutes(time: string, day: Bar, prices: number[], from: number, to: number): Bar {
  const span = prices.slice(from, to + 1);
  const volumeBy = (minute: number): number => {
    // Trading is heaviest just after the open and just before the close.
    const elapsed = minute / SESSION_MINUTES;
    return Math.round(day.v * (elapsed + Math.sin(2 * Math.PI * elapsed) / 10));
  };
  return {
    t: time,
    o: span[0]!,
    h: Math.max(...span),
    l: Math.min(...span),
    c: span.at(-1)!,
    v: volumeBy(to) - volumeBy(from),
  };
}

export function intradayBars(symbol: string, day: Bar, minutesPerBar: number, minutesTraded: number): Bar[] {
  const prices = minutePrices(symbol, day);
  const clock = newYorkClock(day.t);
  return Array.from({ length: Math.max(1, Math.ceil(minutesTraded / minutesPerBar)) }, (_, index) => {
    const from = index * minutesPerBar;
    const to = Math.min(from + minutesPerBar, minutesTraded);
    return barOfMinutes(clock(OPENING_MINUTE + from), day, prices, from, to);
  });
}
