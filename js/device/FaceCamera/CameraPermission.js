import {VisionCamera} from 'react-native-vision-camera';

/** Acts on the answer, since after one refusal Android's status still reads 'not-determined'. */
export const askForCamera = async () =>
  VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();
