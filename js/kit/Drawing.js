import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

/** A picture that keeps its shape and fills the width on offer, up to `maxWidth`. With no label it is decoration. */
export function Drawing({width, height, maxWidth = width, label, children, ...rest}) {
  const access = label ? {role: 'img', accessible: true, 'aria-label': label} : {'aria-hidden': true};
  return (
    <View style={[styles.frame, {maxWidth}]} {...access} {...rest}>
      {/* A view of its own, because phones apply a ratio before a maximum width, and browsers after. */}
      <View style={{aspectRatio: width / height}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.canvas}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', alignSelf: 'center'},
  canvas: {pointerEvents: 'none'},
});
