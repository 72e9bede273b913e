import {useEffect} from 'react';
import {appState, useAppStore} from './AppStore';

/** One part, loaded on first use. */
export function usePart(key) {
  const loaded = useAppStore((state) => key in state.stored);
  const value = useAppStore((state) => state.parts[key]);
  useEffect(() => {
    appState().load([key]);
  }, [key]);
  return {loaded, value};
}
