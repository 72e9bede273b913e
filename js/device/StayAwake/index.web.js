import {useEffect} from 'react';

export function useStayAwake() {
  useEffect(() => {
    // A browser may refuse, as on low battery. If the screen then locks, the run is void and says so.
    const request = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
      request?.then((lock) => lock?.release());
    };
  }, []);
}
