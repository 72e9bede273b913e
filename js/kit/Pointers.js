import {StyleSheet, View} from 'react-native';
import {SPACE} from '../look/Spacing';
import {Glyph} from './Glyph';
import {BodyText} from './Typography';

/** A short list from `[icon, text]` pairs. */
export function Pointers({items}) {
  return (
    <View style={styles.list}>
      {items.map(([icon, text]) => (
        <View key={text} style={styles.item}>
          <Glyph name={icon} />
          <BodyText>{text}</BodyText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACE.m},
  item: {flexDirection: 'row', gap: SPACE.m},
});
