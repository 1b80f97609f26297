import { createContext, use, useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { HapticEffect } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import type { Stores } from './createStores';
import type { FavouritesState } from './favouritesStore';
import type { HistoryState } from './historyStore';
import type { SessionState, UnsavedWorkKind } from './sessionStore';
import type { Settings } from './settings';
import type { SettingsState } from './settingsStore';
import type { SpeechState } from './speechStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useHistory<T>(selector: (state: HistoryState) => T): T {
  return useStore(useStores().history, selector);
}

export function useFavourites<T>(selector: (state: FavouritesState) => T): T {
  return useStore(useStores().favourites, selector);
}

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useStores().session, selector);
}

export function useSpeech<T>(selector: (state: SpeechState) => T): T {
  return useStore(useStores().speech, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, ({ settings }) => settings[name]);
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStores().settings.getState().updateSettings;
}

export function useIsOnline(): boolean {
  return useSession(({ isOnline }) => isOnline);
}

/** Returns a function that plays a haptic effect unless the user has turned haptics off. */
export function usePlayHaptic(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const { settings } = useStores();
  return useCallback(
    (effect) => {
      if (settings.getState().settings.haptics) haptics.playEffect(effect);
    },
    [haptics, settings],
  );
}

/** Lists `kind` in the session's `unsavedWork` while `hasWork` is true. */
export function useReportUnsavedWork(kind: UnsavedWorkKind, hasWork: boolean): void {
  const { session } = useStores();
  useEffect(() => {
    if (!hasWork) return;
    session.setState(({ unsavedWork }) => ({ unsavedWork: [...unsavedWork, kind] }));
    return () =>
      session.setState(({ unsavedWork }) => ({
        unsavedWork: unsavedWork.filter((listedKind) => listedKind !== kind),
      }));
  }, [session, kind, hasWork]);
}
