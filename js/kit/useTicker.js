import {useEffect, useEffectEvent} from 'react';

/** Calls `onTick` with the time, ten times a second, for as long as the component is shown. */
export function useTicker(onTick) {
  const tick = useEffectEvent(() => onTick(performance.now()));
  useEffect(() => {
    const timer = setInterval(() => tick(), 100);
    return () => clearInterval(timer);
  }, []);
}
