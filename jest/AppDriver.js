import './FakePhone';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Path} from 'react-native-svg';
import {AppShell} from '../js/AppShell';
import {SLOAN_PATHS} from '../js/checks/Acuity/SloanLetters';
import {requestCameraAccess} from '../js/device/FaceCamera';
import {disk} from '../js/device/ImageStore/__tests__/FakeDisk';
import {storage} from '../js/device/Storage';
import {useAppStore} from '../js/state/AppStore';
import {fakeAi} from './FakeAiClient';
import {numberAmong} from './HueReader';
import {profileValues, storedValue} from './SampleHistory';

// Uses the whole app on its native code path, as a person would.

const PHONE = {width: 393, height: 852, scale: 3, fontScale: 1};

export const calibrationValues = (pxPerMm = 18.11) => ({
  calibration: storedValue({pxPerMm, screen: {shortSide: 393, longSide: 852, pixelRatio: 3}}),
});

export const setScreen = (changes) => Dimensions.set({window: {...PHONE, ...changes}, screen: {...PHONE, ...changes}});

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-03-10T12:00:00Z')});
  setScreen({});
  disk.reset();
  requestCameraAccess.mockResolvedValue('granted');
  Object.assign(fakeAi, {mode: 'valid', hold: null});
  await storage.clear();
});

export const wait = (ms = 300) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(values = {}) {
  await storage.setMany(values);
  useAppStore.setState(useAppStore.getInitialState(), true);
  render(<AppShell />);
  await wait();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

/** Launches as someone who has been through onboarding, with the profile id 'sam'. */
export const launchOnboarded = (values) => launch({...profileValues('sam'), ...calibrationValues(), ...values});

export const tapNow = (id) => fireEvent.press(screen.getAllByTestId(id)[0]);

export async function tap(...ids) {
  for (const id of ids) {
    tapNow(id);
    await wait(0);
    await wait(600);
  }
}

export const type = (id, text) => fireEvent.changeText(screen.getByTestId(id), text);

export function fillPerson(form, name = 'Sam', birthYear = '1990') {
  type(`${form}-name`, name);
  type(`${form}-birth-year`, birthYear);
  type(`${form}-screen-hours`, '7,5');
}

export function expectText(id, text) {
  expect(screen.getByTestId(id)).toHaveTextContent(text, {exact: false});
}

export const isShown = (id) => screen.queryAllByTestId(id).length > 0;

const pathsIn = (id) =>
  screen
    .getByTestId(id)
    .findAllByType(Path)
    .map((path) => path.props);

export const lettersShown = () =>
  pathsIn('acuity-line').map(({d}) => Object.keys(SLOAN_PATHS).find((letter) => SLOAN_PATHS[letter] === d));

export async function readLines(counts) {
  for (const count of counts) {
    const letters = lettersShown();
    await tap(...letters.map((letter, place) => (place < count ? `acuity-key-${letter}` : 'acuity-unseen')));
  }
}

/** Takes the right eye down these line counts and skips the left, from Home to the result. */
export async function testRightEye(counts) {
  await tap('home-open-acuity', 'check-start', 'check-start');
  await readLines(counts);
  await tap('check-skip');
}

function placeOfNumberShown() {
  const choices = screen
    .getAllByTestId(/^color-choice/)
    .map((key) => String(within(key).getByText(/\d\d/).props.children));
  const dots = pathsIn('color-plate').flatMap(({d, fill}) => {
    const [red, green] = fill.match(/\w\w/g).map((hex) => parseInt(hex, 16));
    return [...d.matchAll(/M(\S+) ([^a]+)a(\S+)/g)].map(([, left, y, radius]) => ({
      x: +left + +radius,
      y: +y,
      red,
      green,
    }));
  });
  return choices.indexOf(numberAmong(choices, dots));
}

export async function readPlates(missed = []) {
  for (let plate = 0; plate < 8; plate++) {
    await tap(missed.includes(plate) ? 'color-nothing' : `color-choice-${placeOfNumberShown()}`);
  }
}

const OPEN = {left: 0.95, right: 0.9};
const SHUT = {left: 0.1, right: 0.05};

const showCamera = (eyes) => screen.UNSAFE_queryByType('FaceCamera')?.props.onOpenness(eyes);

/** Starts a blink run and faces the camera, at 20 frames a second, with `blinks` spread over `seconds`. */
export async function faceCamera(seconds, blinks) {
  act(() => showCamera(OPEN));
  tapNow('check-start');
  const gap = Math.floor((seconds * 20) / (blinks + 1));
  for (let second = 0; second < seconds; second++) {
    act(() => {
      for (let frame = second * 20 + 1; frame <= (second + 1) * 20; frame++) {
        jest.advanceTimersByTime(50);
        showCamera(frame % gap === 0 && frame / gap <= blinks ? SHUT : OPEN);
      }
    });
  }
  await wait();
  await wait(600);
}

/** From Home to a draft that is ready to send. */
export async function photographEye() {
  await tap('home-open-scan', 'scan-library');
  act(() => screen.UNSAFE_getByType('PhotoCropper').props.onCropped({frame: 'RlJBTUU=', thumbnail: 'VEhVTUI='}));
  await wait();
}

export async function storedData(pattern) {
  const keys = (await storage.getAllKeys()).filter((key) => pattern.test(key));
  return Object.values(await storage.getMany(keys)).flatMap((text) => JSON.parse(text).data);
}

export const storedSessions = () => storedData(/\/results\//);
