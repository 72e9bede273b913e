import {Human} from '@vladmandic/human';

// Below this the detector finds faces in an empty room.
const MIN_BOX_SCORE = 0.7;
const FILES = new URL('face-models/', document.baseURI).href;
const OFF = {enabled: false};

const human = new Human({
  backend: 'wasm',
  // Left unset, these two point at a CDN.
  wasmPath: FILES,
  modelBasePath: FILES,
  cacheModels: false,
  warmup: 'none',
  // Without the iris model the mesh's eyelids hardly move.
  face: {iris: {enabled: true}, emotion: OFF, description: OFF},
  filter: OFF,
  body: OFF,
  hand: OFF,
  gesture: OFF,
});

export async function loadModels() {
  await human.load();
  // Human only logs a failed download and carries on, which would count too few blinks.
  if (human.tf.getBackend() !== 'wasm' || human.models.stats().modelStats.some(({loaded}) => !loaded)) {
    // Makes the next load() fetch everything again.
    human.env.initial = true;
    throw new Error('The face models did not load');
  }
}

/** The face mesh in the video's current frame, or null if it shows no face. */
export async function findMesh(video) {
  const {face, error} = await human.detect(video);
  if (error) {
    throw new Error(error);
  }
  return face.find(({boxScore}) => boxScore >= MIN_BOX_SCORE)?.mesh ?? null;
}
