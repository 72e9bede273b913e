/** Multiplies a colour by a 3 × 3 matrix given row by row. */
export const transform = (matrix, [r, g, b]) =>
  [0, 3, 6].map((at) => matrix[at] * r + matrix[at + 1] * g + matrix[at + 2] * b);

const SRGB_FROM_P3 = [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983];
// A white of about 4,000 K.
const NIGHT_GAINS = [1, 0.64, 0.37];
// Reflected light, as a share of the screen's white.
const GLARE = 0.15;

const signals = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

const srgb = (hex) =>
  signals(hex).map((signal) => (signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4));

const withGamma = (gamma) => (hex) => signals(hex).map((signal) => signal ** gamma);

/** Each screen turns an 8-bit colour into the light that leaves it, in linear sRGB. */
export const SCREENS = {
  sRGB: srgb,
  'unmanaged P3': (hex) => transform(SRGB_FROM_P3, srgb(hex)),
  'gamma 2.0': withGamma(2),
  'gamma 2.2': withGamma(2.2),
  'gamma 2.4': withGamma(2.4),
  glare: (hex) => srgb(hex).map((light) => light + GLARE),
  'night mode': (hex) => srgb(hex).map((light, channel) => light * NIGHT_GAINS[channel]),
};
