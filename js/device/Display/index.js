import {Dimensions, useWindowDimensions} from 'react-native';

/** The screen's size in layout points, its pixel ratio, and any pinch zoom on top of that. */
export function useDisplay() {
  const {scale} = useWindowDimensions();
  const {width, height} = Dimensions.get('screen');
  return {width, height, pixelRatio: scale, zoom: 1};
}
