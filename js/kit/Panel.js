import {StyleSheet, View} from 'react-native';
import {COLOR} from '../look/Palette';
import {BORDER, RADIUS, SPACE} from '../look/Spacing';
import {Heading} from './Typography';

export function Panel({title, children, ...rest}) {
  return (
    <View style={styles.panel} {...rest}>
      {title && <Heading size="lead">{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.panel, borderWidth: BORDER, borderColor: COLOR.border},
});
