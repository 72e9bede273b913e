// Smith and Pokorny's L, M and S cones from linear sRGB (Viénot, Brettel and Mollon 1999), with white scaled to 1, 1, 1.
const CONES_FROM_RGB = [
  [17.8824, 43.5161, 4.11935],
  [3.45565, 27.1554, 3.86714],
  [0.0299566, 0.184309, 1.46709],
].map(([r, g, b]) => [r, g, b].map((weight) => weight / (r + g + b)));

function invert(matrix) {
  const at = (row, column) => matrix[row % 3][column % 3];
  const cofactor = (row, column) =>
    at(row + 1, column + 1) * at(row + 2, column + 2) - at(row + 1, column + 2) * at(row + 2, column + 1);
  const determinant = matrix[0].reduce((sum, value, column) => sum + value * cofactor(0, column), 0);
  return matrix.map((values, row) => values.map((_, column) => cofactor(column, row) / determinant));
}

const RGB_FROM_CONES = invert(CONES_FROM_RGB);

function toHexByte(linear) {
  const encoded = linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(255 * encoded)
    .toString(16)
    .padStart(2, '0');
}

/** The sRGB colour that excites the three cones this much. It must lie within the gamut: clipping would leak a cue. */
export const hexFromCones = (l, m, s) =>
  `#${RGB_FROM_CONES.map((row) => toHexByte(row[0] * l + row[1] * m + row[2] * s)).join('')}`;
