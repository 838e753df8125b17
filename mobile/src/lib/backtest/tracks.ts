import type { Track } from './types';

export function byTrack<Value>(valueOf: (track: Track) => Value): Record<Track, Value> {
  return {
    portfolio: valueOf('portfolio'),
    buyAndHold: valueOf('buyAndHold'),
    benchmark: valueOf('benchmark'),
  };
}
