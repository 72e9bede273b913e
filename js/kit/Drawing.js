import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

/** A picture that keeps its shape and fills the width on offer, up to `maxWidth`. With no label it is decoration. */
export function Drawing({width, height, maxWidth = width, label, children, ...rest}) {
  const access = label ? {role: 'img', accessible: true, 'aria-label': label} : {'aria-hidden': true};
  return (
    <View style={[styles.frame, {maxWidth, aspectRatio: width / height}]} {...access} {...rest}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.canvas}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', alignSelf: 'center'},
  canvas: {pointerEvents: 'none'},
});
