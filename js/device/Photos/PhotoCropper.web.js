import {useRef, useState} from 'react';
import Cropper from 'react-easy-crop';
import {StyleSheet, View} from 'react-native';
import {drawWithin} from './Canvas.web';
import {FRAME_EDGE, SCAN_QUALITY, THUMBNAIL_EDGE, withoutExif} from './PhotoRules';

const MAX_ZOOM = 8;
const ZOOM_STEP = 1.25;
const KEYBOARD_STEP = 10;

function encode(canvas, area, edge) {
  const [, base64] = drawWithin(canvas, area, edge).toDataURL('image/jpeg', SCAN_QUALITY).split(',');
  return withoutExif(base64);
}

export function PhotoCropper({photo, onCropped, onCancel, renderControls}) {
  const {canvas, preview} = photo;
  const [offset, setOffset] = useState({x: 0, y: 0});
  const [zoom, setZoom] = useState(1);
  const area = useRef({width: canvas.width, height: canvas.height});

  const zoomBy = (factor) => setZoom((current) => Math.min(MAX_ZOOM, Math.max(1, current * factor)));
  const keepArea = (_percentages, {x, y, width, height}) => {
    area.current = {x, y, width: Math.max(1, width), height: Math.max(1, height)};
  };

  return (
    <>
      <View style={styles.stage} testID="photo-cropper">
        <Cropper
          image={preview}
          aspect={canvas.width / canvas.height}
          crop={offset}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          keyboardStep={KEYBOARD_STEP}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onCropAreaChange={keepArea}
        />
      </View>
      {renderControls({
        confirm: () =>
          onCropped({
            frame: encode(canvas, area.current, FRAME_EDGE),
            thumbnail: encode(canvas, area.current, THUMBNAIL_EDGE),
          }),
        cancel: () => onCancel(),
        zoomIn: () => zoomBy(ZOOM_STEP),
        zoomOut: () => zoomBy(1 / ZOOM_STEP),
      })}
    </>
  );
}

const styles = StyleSheet.create({
  stage: {alignSelf: 'stretch', height: 320, backgroundColor: 'black'},
});
