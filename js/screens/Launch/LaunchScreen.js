import {StyleSheet, View} from 'react-native';
import {BodyText} from '../../kit/Typography';
import {appState} from '../../state/AppStore';
import {Setback} from './Setback';
import {WORDING} from './Wording';

export function LaunchScreen({failed}) {
  return failed ? (
    <Setback wording={WORDING.unopened} onRetry={() => appState().open()} />
  ) : (
    <View style={styles.centre}>
      <BodyText soft>{WORDING.opening}</BodyText>
    </View>
  );
}

const styles = StyleSheet.create({centre: {flex: 1, alignItems: 'center', justifyContent: 'center'}});
