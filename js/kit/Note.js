import {StyleSheet, View} from 'react-native';
import {TONE} from '../look/Palette';
import {RADIUS, SPACE} from '../look/Spacing';
import {Glyph} from './Glyph';
import {BodyText} from './Typography';
import {useLargeText} from './useLargeText';

/** A washed box with a tone's icon: a verdict, a warning or an explanation. */
export function Note({tone = 'plain', title, titleTestID, text, children, ...rest}) {
  const {ink, wash, icon} = TONE[tone];
  const stacked = useLargeText();
  return (
    <View style={[styles.note, {backgroundColor: wash}]} {...rest}>
      <View style={stacked ? styles.stacked : styles.headline}>
        <Glyph name={icon} color={ink} />
        <BodyText testID={titleTestID} size={title ? 'lead' : 'body'} bold={Boolean(title)} color={title && ink}>
          {title ?? text}
        </BodyText>
      </View>
      {title && text && <BodyText>{text}</BodyText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.key},
  headline: {flexDirection: 'row', gap: SPACE.s},
  stacked: {gap: SPACE.xs},
});
