import {StyleSheet} from 'react-native';
import {COLOR, TONE} from '../look/Palette';
import {RADIUS, SPACE} from '../look/Spacing';
import {Glyph} from './Glyph';
import {Row} from './Row';
import {Touchable} from './Touchable';
import {BodyText} from './Typography';

/** A card that opens something. A `tone` other than plain shows as its glow, with that tone's icon. */
export function GlowTile({icon, title, tone = 'plain', children, style, ...rest}) {
  const {glow, ink, icon: toneIcon} = TONE[tone];
  return (
    <Touchable style={[styles.tile, {boxShadow: `0 1px 8px ${glow}`}, style]} {...rest}>
      <Row>
        <Glyph name={icon} />
        <BodyText bold style={styles.title}>
          {title}
        </BodyText>
        {tone !== 'plain' && <Glyph name={toneIcon} size={22} color={ink} />}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: SPACE.xs,
    padding: SPACE.m,
    backgroundColor: COLOR.page,
    borderRadius: RADIUS.key,
    borderWidth: 1,
    borderColor: COLOR.rule,
  },
  title: {flexGrow: 1},
});
