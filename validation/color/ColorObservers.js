import {atLeast, atMost, percent, reported} from '../Findings';
import {EYES} from './EyeModels';
import {FLOORS} from './PlateReader';

const DICHROMATS = Object.keys(EYES).filter((eye) => /^(Prot|Deuter)anope/.test(eye));
const DICHROMAT_SCREENS = ['sRGB', 'unmanaged P3', 'gamma 2.0', 'gamma 2.2', 'gamma 2.4'];

const mustPass = (name, share) => atMost(name, share, 0.005, percent);
const mustFlag = (limit) => (name, share) => atLeast(name, share, limit, percent);
const noTarget = (name, share) => reported(name, percent(share));

/** `judge` turns the share of an observer's tests that were flagged into a finding. */
export const OBSERVERS = [
  {eye: 'Normal', judge: mustPass},
  {eye: 'Normal', note: 'floor doubled', floors: FLOORS.map((floor) => 2 * floor), judge: mustPass},
  {eye: 'Normal', screen: 'glare', judge: mustPass},
  {eye: 'Normal', screen: 'night mode', judge: mustPass},
  {eye: 'Tritanope', judge: mustPass},
  ...DICHROMATS.flatMap((eye) =>
    DICHROMAT_SCREENS.map((screen) => ({eye, screen, dichromat: true, judge: mustFlag(0.995)})),
  ),
  ...['Normal', 'Protanope (Brettel)', 'Deuteranope (Brettel)'].map((eye) => ({
    eye,
    note: 'lightness only',
    floors: [FLOORS[0], Infinity, Infinity],
    judge: mustFlag(0.995),
  })),
  ...['Protan 0.6', 'Deutan 0.6'].flatMap((eye) => [
    {eye, judge: mustFlag(0.95)},
    {eye, screen: 'night mode', judge: noTarget},
    {eye, screen: 'unmanaged P3', judge: noTarget},
  ]),
  {eye: 'Protan 0.4', judge: noTarget},
  {eye: 'Deutan 0.4', judge: noTarget},
].map((observer) => ({screen: 'sRGB', ...observer}));

export const nameOf = ({eye, screen, note}) => `${eye}, ${note ?? screen}`;
