import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';

const SETTLE_MS = 250;

/**
 * Returns `accepts(key)`, which refuses answers in the first moments of a new `stimulus`, and the same key
 * twice in quick succession. Either is far more often a slip than an answer. With no key, only the first applies.
 */
export function useTapGuard(stimulus) {
  const shownAt = useRef(0);
  const last = useRef({});
  useLayoutEffect(() => {
    shownAt.current = performance.now();
  }, [stimulus]);

  return function accepts(key) {
    const at = performance.now();
    const repeated = key !== undefined && key === last.current.key && at - last.current.at < SETTLE_MS;
    if (repeated || at - shownAt.current < SETTLE_MS) {
      return false;
    }
    last.current = {key, at};
    return true;
  };
}

/** Covers its parent for a moment, so that the second half of a double tap cannot press what has just appeared. */
export function TapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}

const useTimesRaised = create(() => 0);

/** For a tap that uncovers other controls: closing a dialog, going back, or replacing its own button. */
export const raiseShield = () => useTimesRaised.setState((times) => times + 1, true);

export const AppShield = () => <TapShield key={useTimesRaised()} />;
