import {StyleSheet} from 'react-native';
import {Glyph} from '../../kit/Glyph';
import {Initial} from '../../kit/Initial';
import {Row} from '../../kit/Row';
import {Touchable} from '../../kit/Touchable';
import {BodyText, Heading} from '../../kit/Typography';
import {COLOR} from '../../look/Palette';
import {SPACE} from '../../look/Spacing';
import {WORDING} from './Wording';

export function HomeHeader({name, onSwitch}) {
  return (
    <Row wrap style={styles.header}>
      <Heading level={1} size="large" color={COLOR.tealText}>
        {WORDING.app}
      </Heading>
      <Touchable
        testID="home-open-profiles"
        aria-label={WORDING.switcher(name)}
        style={styles.switcher}
        onPress={onSwitch}
      >
        <Initial name={name} />
        <BodyText bold>{name}</BodyText>
        <Glyph name="chevron-down" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', justifyContent: 'space-between'},
  switcher: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.s},
});
