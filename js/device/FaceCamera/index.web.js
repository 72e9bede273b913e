import {useEffect, useEffectEvent, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {createOpennessGauge} from './EyelidRules';

const MIRRORED = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform: 'scaleX(-1)'};

export const DETECTOR_IS_ML_KIT = false;

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

async function openFrontCamera() {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'user', width: 640, height: 480, frameRate: 30},
  });
  return {stream, track: stream.getVideoTracks()[0]};
}

export async function requestCameraAccess() {
  try {
    const {track} = await openFrontCamera();
    track.stop();
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

async function watchEyes(video, signal, onOpenness, onFailure) {
  const {stream, track} = await openFrontCamera();
  if (signal.aborted) {
    track.stop();
    return;
  }
  signal.addEventListener('abort', () => track.stop());
  track.onended = () => onFailure(new Error('The camera was disconnected'));
  video.srcObject = stream;
  await video.play();

  const {findMesh, loadModels} = await import(/* webpackChunkName: "face-detector" */ './MeshFinder.web');
  await loadModels();
  const gauge = createOpennessGauge();
  while (!signal.aborted) {
    // Waiting for a new frame means that a stalled camera reports nothing, rather than its last face over and over.
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    const mesh = await findMesh(video);
    if (!signal.aborted) {
      onOpenness(mesh && gauge(mesh));
    }
  }
}

export function FaceCamera({style, onOpenness, onFailure}) {
  const video = useRef(null);
  const report = useEffectEvent((openness) => onOpenness(openness));
  const fail = useEffectEvent((error) => onFailure(error));

  useEffect(() => {
    const run = new AbortController();
    const giveUp = (error) => {
      if (!run.signal.aborted) {
        run.abort();
        fail(error);
      }
    };
    watchEyes(video.current, run.signal, (openness) => report(openness), giveUp).catch(giveUp);
    return () => run.abort();
  }, []);

  return (
    <View style={[styles.frame, style]}>
      <video ref={video} style={MIRRORED} muted playsInline disablePictureInPicture aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
