import {useMemo, useState} from 'react';
import {Dimensions, PanResponder} from 'react-native';
import {useKeyPresses} from '../../device/KeyPresses';
import {clampCard, FINE_STEP} from '../../state/CalibrationRules';

const PAGE_STEP = FINE_STEP ** 10;

/** The card's long side in layout points, and the ways to change it: drag, buttons and keys. */
export function useCardSize(initial) {
  const [adjusted, setAdjusted] = useState(null);

  const controls = useMemo(() => {
    const resize = (change) => setAdjusted((current) => clampCard(change(current ?? initial)));
    const scaleBy = (factor) => () => resize((points) => points * factor);
    let pulled = 0;
    // PanResponder, because gesture-handler loses the start of a drag in a browser.
    const {panHandlers} = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant() {
        pulled = 0;
      },
      // The top edge stays put, so pulling down or away from the middle enlarges.
      onPanResponderMove(_event, {x0, dx, dy}) {
        const pull = dy + (x0 < Dimensions.get('window').width / 2 ? -dx : dx);
        const change = pull - pulled;
        pulled = pull;
        resize((points) => points + change);
      },
    });
    return {panHandlers, scaleBy, larger: scaleBy(FINE_STEP), smaller: scaleBy(1 / FINE_STEP)};
  }, [initial]);

  const {larger, smaller, scaleBy, panHandlers} = controls;
  useKeyPresses(
    {
      arrowup: larger,
      arrowright: larger,
      '+': larger,
      '=': larger,
      pageup: scaleBy(PAGE_STEP),
      arrowdown: smaller,
      arrowleft: smaller,
      '-': smaller,
      pagedown: scaleBy(1 / PAGE_STEP),
    },
    {repeats: true},
  );
  return {points: adjusted ?? initial, moved: adjusted !== null, larger, smaller, panHandlers};
}
