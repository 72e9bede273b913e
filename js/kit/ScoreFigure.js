import {StyleSheet, View} from 'react-native';
import {BodyText} from './Typography';

export function ScoreFigure({label, value, remark, testID}) {
  return (
    <View style={styles.figure}>
      <BodyText centered soft>
        {label}
      </BodyText>
      <BodyText testID={testID} size={value.length > 8 ? 'medium' : 'score'} bold centered maxFontSizeMultiplier={2}>
        {value}
      </BodyText>
      {remark && (
        <BodyText size="small" centered soft>
          {remark}
        </BodyText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, flexShrink: 1}});
