import {StyleSheet} from 'react-native';
import {COLOR} from '../look/Palette';
import {BORDER, RADIUS, SPACE, TARGET} from '../look/Spacing';
import {Touchable} from './Touchable';
import {BodyText} from './Typography';

/** An answer key for use beside a stimulus, so it carries no colour. */
export function ChoiceKey({label, size = 'large', style, ...rest}) {
  return (
    <Touchable style={[styles.key, style]} {...rest}>
      <BodyText size={size} bold centered maxFontSizeMultiplier={2}>
        {label}
      </BodyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: TARGET.roomy,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    backgroundColor: COLOR.page,
    borderRadius: RADIUS.key,
    borderWidth: BORDER,
    borderColor: COLOR.softInk,
  },
});
