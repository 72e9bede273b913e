import {StyleSheet, View} from 'react-native';
import {SPACE} from '../look/Spacing';

export function Row({wrap, style, ...rest}) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** For a child that shares its row, and takes a row of its own once its text no longer fits. */
export const SHARE_ROW = {flexGrow: 1, flexShrink: 1, flexBasis: 'auto'};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.s},
  wrap: {flexWrap: 'wrap', alignItems: 'stretch'},
});
