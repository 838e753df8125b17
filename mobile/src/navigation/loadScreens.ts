import { laterScreens, type ScreenTable } from './laterScreens';

export interface LoadedScreens {
  table?: ScreenTable;
  /** Set while the screens could not be fetched. */
  retry?: () => void;
}

/** A phone has every screen in its one bundle. */
export function useLaterScreens(_needed: boolean): LoadedScreens {
  return { table: laterScreens };
}
