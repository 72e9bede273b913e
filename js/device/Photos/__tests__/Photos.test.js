import {act, render} from '@testing-library/react-native';
import piexif from 'piexifjs';
import {NativeModules, Platform} from 'react-native';
import {camera} from '../../FaceCamera/__tests__/FakeNitro';
import {disk} from '../../ImageStore/__tests__/FakeDisk';

jest.mock('react-native-nitro-modules', () => require('../../FaceCamera/__tests__/FakeNitro').nitro);

const launch = jest.fn();
const openCropper = jest.fn();
const createResizedImage = jest.fn();
NativeModules.ImagePicker = {
  launchCamera: (options, reply) => reply(launch('camera', options)),
  launchImageLibrary: (options, reply) => reply(launch('library', options)),
};
NativeModules.RNCImageCropPicker = {openCropper};
NativeModules.ImageResizer = {createResizedImage};

const {PhotoCropper, clearPhotoLeftovers, pickPhoto} = require('..');

const uuid = (serial) => `0A1B2C3D-0000-4000-8000-${String(serial).padStart(12, '0')}`;
// A table, then pixel data that happens to hold the bytes of an EXIF marker.
const jpegOf = (edge) => `\xff\xd8\xff\xdb\x00\x04ab\xff\xda\x00\x02${edge}\xff\xe1\x00\x02\xff\xd9`;
const base64 = (bytes) => Buffer.from(bytes, 'latin1').toString('base64');
const EXIF = piexif.dump({GPS: {[piexif.GPSIFD.GPSLatitudeRef]: 'N'}});

const FILES = {
  ios: {original: `/tmp/${uuid(0)}.png`, resized: (serial) => `/caches/${uuid(serial)}.jpg`},
  android: {
    original: `/tmp/rn_image_picker_lib_temp_${uuid(0)}.heic`,
    resized: (serial) => `/tmp/${uuid(serial)}.JPEG`,
  },
};
const CROPPED = `/tmp/react-native-image-crop-picker/${uuid(9)}.jpg`;

describe.each(['ios', 'android'])('on %s', (os) => {
  const {original, resized} = FILES[os];

  function pickerGives(reply) {
    launch.mockImplementation(() => {
      disk.put(original, '');
      return reply;
    });
  }

  async function crop() {
    const props = {onCropped: jest.fn(), onCancel: jest.fn(), onFailure: jest.fn()};
    const photo = await pickPhoto('library');
    const view = render(<PhotoCropper photo={photo} onCropped={jest.fn()} />);
    view.rerender(<PhotoCropper photo={photo} {...props} />);
    await act(async () => {});
    return {...props, ...view};
  }

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
    disk.reset();
    camera.requestCameraPermission.mockResolvedValue(true);
    pickerGives({assets: [{uri: `file://${original}`, width: 8000, height: 6000}]});
    openCropper.mockImplementation(async () => {
      disk.put(CROPPED, '');
      return {path: CROPPED};
    });
    createResizedImage.mockImplementation(async (_uri, edge) => {
      const path = resized(createResizedImage.mock.calls.length);
      disk.put(path, base64(piexif.insert(EXIF, jpegOf(edge))));
      return {path, uri: `file://${path}`};
    });
  });

  test.each(['camera', 'library'])('a photo from the %s is kept only as a smaller copy', async (source) => {
    await pickPhoto(source);
    expect(launch).toHaveBeenCalledWith(source, expect.objectContaining({mediaType: 'photo', saveToPhotos: false}));
    expect(camera.requestCameraPermission).toHaveBeenCalledTimes(source === 'camera' ? 1 : 0);
    expect(disk.files()).toEqual([resized(1)]);
  });

  test('leaving the picker gives null', async () => {
    launch.mockReturnValue({didCancel: true});
    expect(await pickPhoto('library')).toBeNull();
  });

  test('a refused camera is never opened', async () => {
    camera.requestCameraPermission.mockResolvedValue(false);
    await expect(pickPhoto('camera')).rejects.toMatchObject({code: 'camera_denied'});
    expect(launch).not.toHaveBeenCalled();
  });

  test.each([
    [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
    [{errorCode: 'others', errorMessage: 'Unsupported file type'}, 'not_an_image'],
    [{assets: [{uri: `file://${original}`, width: os === 'ios' ? 0 : -1}]}, 'not_an_image'],
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'photo_failed'],
  ])('the reply %j is %s and leaves no file', async (reply, code) => {
    pickerGives(reply);
    await expect(pickPhoto('camera')).rejects.toMatchObject({code});
    expect(disk.files()).toEqual([]);
  });

  test('a photo that cannot be resized fails and leaves no file', async () => {
    createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));
    await expect(pickPhoto('library')).rejects.toMatchObject({code: 'photo_failed'});
    expect(disk.files()).toEqual([]);
  });

  test('a crop gives a frame and a thumbnail with no EXIF, and leaves no file', async () => {
    const {onCropped, toJSON} = await crop();
    const size = os === 'ios' ? {width: 3000, height: 3000} : {};
    const options = {mediaType: 'photo', freeStyleCropEnabled: true, compressImageQuality: 1, ...size};
    expect(openCropper.mock.calls).toEqual([[{path: `file://${resized(1)}`, ...options}]]);
    expect(createResizedImage.mock.calls).toEqual([
      [`file://${original}`, 3000, 3000, 'JPEG', 95, 'contain', true, 0, undefined, false],
      [CROPPED, 1024, 1024, 'JPEG', 70, 'contain', true, 0, undefined, false],
      [CROPPED, 256, 256, 'JPEG', 70, 'contain', true, 0, undefined, false],
    ]);
    expect(onCropped.mock.calls).toEqual([[{frame: base64(jpegOf(1024)), thumbnail: base64(jpegOf(256))}]]);
    expect(disk.files()).toEqual([]);
    expect(toJSON()).toBeNull();
  });

  test.each([
    ['E_PICKER_CANCELLED', 1, []],
    ['E_NO_IMAGE_DATA_FOUND', 0, ['photo_failed']],
  ])('a crop that ends in %s leaves no file', async (code, cancels, failures) => {
    openCropper.mockRejectedValue(Object.assign(new Error(code), {code}));
    const {onCancel, onFailure} = await crop();
    expect(onCancel).toHaveBeenCalledTimes(cancels);
    expect(onFailure.mock.calls.map(([error]) => error.code)).toEqual(failures);
    expect(disk.files()).toEqual([]);
  });

  test('a crop that ends after unmounting is dropped and leaves no file', async () => {
    let finishCrop;
    openCropper.mockReturnValue(new Promise((resolve) => (finishCrop = resolve)));
    const {onCropped, unmount} = await crop();
    unmount();
    await act(async () => finishCrop({path: CROPPED}));
    expect(onCropped).not.toHaveBeenCalled();
    expect(disk.files()).toEqual([]);
  });

  test('what a killed run left is cleared, and nothing else', async () => {
    const others = ['/tmp/report.pdf', '/caches/Cache.db', '/documents/images/a/b/frame.jpg'];
    [original, resized(1), CROPPED, ...others].forEach((path) => disk.put(path, ''));
    await clearPhotoLeftovers();
    expect(disk.files()).toEqual(others);
  });
});
