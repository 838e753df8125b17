import { z } from 'zod';
import { create } from 'zustand';
import { cacheStore } from '@/services/storage';
import { trySet } from '@/services/storage/keyValue';
import { onOutsideWrite, openArea } from '@/services/storage/platform';
import { seal, unseal } from '@/services/storage/seal';

export interface Preference<Value> {
  useValue(): Value;
  get(): Value;
  subscribe(listener: () => void): () => void;
  /** Takes effect at once. False when there was no room to keep it for the next launch. */
  set(value: Value): boolean;
}

/** `device` outlives "Delete all data"; `preferences` does not. */
type AreaName = 'preferences' | 'device';

const areas = { preferences: openArea('preferences'), device: openArea('device') };
const reloaders: (() => void)[] = [];

/** A value that belongs to this device and to no backup. One that no longer fits `schema` reads as `fallback`. */
export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: Value,
  areaName: AreaName = 'preferences',
): Preference<Value> {
  const area = areas[areaName];
  let storedText: string | undefined;
  const useCurrent = create(() => ({ value: fallback }));

  function load(): void {
    storedText = area.getString(key);
    const stored = unseal<{ value: unknown }>(storedText);
    const parsed = stored && schema.safeParse(stored.value);
    useCurrent.setState({ value: parsed?.success ? parsed.data : fallback });
  }

  function set(value: Value): boolean {
    useCurrent.setState({ value });
    const text = seal({ value });
    if (!trySet(area, key, text)) {
      cacheStore.clear();
      if (!trySet(area, key, text)) return false;
    }
    storedText = text;
    return true;
  }

  load();
  reloaders.push(load);
  onOutsideWrite(areaName, () => {
    if (area.getString(key) !== storedText) load();
  });
  const useValue = (): Value => useCurrent((state) => state.value);
  return { useValue, get: () => useCurrent.getState().value, subscribe: useCurrent.subscribe, set };
}

export function erasePreferences(areaName: AreaName = 'preferences'): void {
  areas[areaName].clearAll();
  for (const reload of reloaders) reload();
}

/** Empty for the address that the app was built with. */
export const backendAddress = definePreference('backendAddress', z.string(), '', 'device');
