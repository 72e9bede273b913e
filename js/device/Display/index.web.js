import {useWindowDimensions} from 'react-native';

/** The screen's size in layout points, its pixel ratio, and any pinch zoom on top of that. */
export function useDisplay() {
  // Only for the re-render: its values miss a move to another monitor that leaves the window's size alone.
  useWindowDimensions();
  const {width, height} = window.screen;
  return {width, height, pixelRatio: window.devicePixelRatio, zoom: window.visualViewport.scale};
}
