// Stands in for react-native-nitro-modules, and so for the native side of the camera and its face detector.
const listen = () => ({remove() {}});

export const session = {
  configure: jest.fn(async () => [{dispose() {}}]),
  start: jest.fn(),
  stop: jest.fn(),
  dispose: jest.fn(),
  addOnErrorListener: jest.fn(listen),
};

export const devices = {cameraDevices: [], getDefaultCamera: jest.fn(), addOnCameraDevicesChangedListener: listen};

export const camera = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => devices,
  createCameraSession: async () => session,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({startOrientationUpdates() {}, stopOrientationUpdates() {}}),
};

export const detectors = {createFaceDetectorOutput: jest.fn((options) => ({options}))};

export const created = [];

export const nitro = {
  NitroModules: {
    createHybridObject(name) {
      created.push(name);
      return {CameraFactory: camera, FaceDetectorFactory: detectors}[name];
    },
  },
  getHostComponent: (name) => name,
  callback: (f) => ({f}),
};
