import {StyleSheet, Text} from 'react-native';
import {FONT, TEXT_SIZE} from '../look/Lettering';
import {COLOR} from '../look/Palette';

export function BodyText({size = 'body', bold, centered, soft, color, style, ...rest}) {
  const looks = [bold && styles.bold, centered && styles.centered, soft && styles.soft, color && {color}];
  return <Text style={[styles.text, sizes[size], looks, style]} {...rest} />;
}

// Headings start large; past twice that, single words no longer fit a phone.
export function Heading({size = 'medium', level = 2, ...rest}) {
  return <BodyText role="heading" aria-level={level} size={size} bold centered maxFontSizeMultiplier={2} {...rest} />;
}

const sizes = StyleSheet.create(TEXT_SIZE);

const styles = StyleSheet.create({
  text: {fontFamily: FONT.regular, color: COLOR.ink, flexShrink: 1},
  bold: {fontFamily: FONT.bold},
  centered: {textAlign: 'center'},
  soft: {color: COLOR.softInk},
});
