import { z } from 'zod';
import { create } from 'zustand';
import { device, quotesArea } from '@/services/storage';
import { copyArea, REVISION_KEY, type AreaCopy } from '@/services/storage/copiedArea';
import { trySet, type KeyValueStore } from '@/services/storage/keyValue';
import { onOutsideWrite, openArea } from '@/services/storage/platform';
import { seal, unseal } from '@/services/storage/seal';

export interface Preference<Value> {
  useValue(): Value;
  get(): Value;
  subscribe(listener: () => void): () => void;
  /** Takes effect at once. False when there was no room to keep it for the next launch. */
  set(value: Value): boolean;
}

/** `device` is in no backup and outlives "Delete all data"; `preferences` is, and does not. */
type AreaName = 'preferences' | 'device';

const reloaders: (() => void)[] = [];
const reloadAll = (): void => reloaders.forEach((reload) => reload());

function openCopiedArea(name: AreaName): { area: KeyValueStore; copy: AreaCopy } {
  const area = openArea(name);
  const copy = copyArea(area, device.secondShelf, name);
  void copy.restored.then((restored) => restored && reloadAll());
  return { area, copy };
}

const areas = { preferences: openCopiedArea('preferences'), device: openCopiedArea('device') };

/** Takes the place of `preferences` while the example is open. */
let standIn: KeyValueStore | undefined;

export function switchPreferences(other?: KeyValueStore): void {
  standIn = other;
  reloadAll();
}

/** A choice or draft that is not a record. One that no longer fits `schema` reads as `fallback`. */
export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: Value,
  areaName: AreaName = 'preferences',
): Preference<Value> {
  const own = areas[areaName];
  const area = (): KeyValueStore => (areaName === 'preferences' && standIn) || own.area;
  let storedText: string | undefined;
  const useCurrent = create(() => ({ value: fallback }));

  function load(): void {
    storedText = area().getString(key);
    const stored = unseal<{ value: unknown }>(storedText);
    const parsed = stored && schema.safeParse(stored.value);
    useCurrent.setState({ value: parsed?.success ? parsed.data : fallback });
  }

  function set(value: Value): boolean {
    useCurrent.setState({ value });
    const text = seal({ value });
    if (!trySet(area(), key, text)) {
      quotesArea.clearAll();
      if (!trySet(area(), key, text)) return false;
    }
    storedText = text;
    if (area() === own.area) void own.copy.update();
    return true;
  }

  load();
  reloaders.push(load);
  onOutsideWrite(areaName, () => {
    if (area().getString(key) !== storedText) load();
  });
  const useValue = (): Value => useCurrent((state) => state.value);
  return { useValue, get: () => useCurrent.getState().value, subscribe: useCurrent.subscribe, set };
}

/** Every stored preference by its key, also those of screens that have not been opened yet. */
export function storedPreferences(): Record<string, unknown> {
  const { area } = areas.preferences;
  const keys = area.getAllKeys().filter((key) => key !== REVISION_KEY);
  return Object.fromEntries(
    keys.sort().map((key) => [key, unseal<{ value: unknown }>(area.getString(key))?.value]),
  );
}

/** Takes effect at once, and resolves when the second copy has followed. */
export function replacePreferences(
  values: Record<string, unknown>,
  areaName: AreaName = 'preferences',
): Promise<unknown> {
  const { area, copy } = areas[areaName];
  area.clearAll();
  area.scrub();
  for (const [key, value] of Object.entries(values)) trySet(area, key, seal({ value }));
  reloadAll();
  return copy.update();
}

/** For when the shelf that holds their second copy has been erased. */
export function copyPreferencesAgain(): Promise<unknown> {
  return Promise.all(Object.values(areas).map(({ copy }) => copy.update()));
}

/** Counts "Delete all data", so that every tab lets go of what it holds in memory. */
export const erasures = definePreference('erasures', z.number(), 0, 'device');

/** Empty for the address that the app was built with. */
export const backendAddress = definePreference('backendAddress', z.string(), '', 'device');
