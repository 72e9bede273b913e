import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {Drawing} from './Drawing';
import {Row} from './Row';
import {BodyText} from './Typography';

/** A square figure given as data, `{caption, size, paths}`, so that screens and the report draw the same thing. */
export function PathFigure({figure: {caption, size, paths}, ...rest}) {
  return (
    <Drawing width={size} height={size} label={caption} {...rest}>
      {paths.map((path, layer) => (
        <Path key={layer} {...path} />
      ))}
    </Drawing>
  );
}

export function FigureRow({figures}) {
  return (
    <Row wrap>
      {figures.map((figure) => (
        <View key={figure.caption} style={styles.captioned}>
          <PathFigure figure={figure} />
          <BodyText size="small" centered>
            {figure.caption}
          </BodyText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({captioned: {flexGrow: 1, flexBasis: 140}});
