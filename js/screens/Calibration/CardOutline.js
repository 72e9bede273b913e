import {StyleSheet, View} from 'react-native';
import {COLOR} from '../../look/Palette';
import {CARD_MM} from '../../state/CalibrationRules';
import {WORDING} from './Wording';

const CORNER_MM = 3.18;

/** Its outer edge is what the real card is matched to. */
export function CardOutline({points}) {
  const perMm = points / CARD_MM.long;
  const shape = {height: points, width: CARD_MM.short * perMm, borderRadius: CORNER_MM * perMm};
  return (
    <View testID="calibration-card" role="img" accessible aria-label={WORDING.card} style={[styles.card, shape]} />
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 0, backgroundColor: COLOR.selected, borderWidth: 2, borderColor: COLOR.tealText},
});
