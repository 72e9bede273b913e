export const PLATE_SIZE = 330;
export const DOT_RADII = [2.5, 3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7];
export const DOT_GAP = 0.5;
export const FIELD_RADIUS = PLATE_SIZE / 2 - 2;

const CENTRE = PLATE_SIZE / 2;
const LARGEST = DOT_RADII[DOT_RADII.length - 1];
// The size each new dot tries first, as places in DOT_RADII. It shrinks until it fits.
const FIRST_TRIES = [0, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 5, 5, 6, 7, 8, 9];
// Dots this close, though not touching, still form a nook that the next dot can sit in.
const NOOK_WIDTH = 3;
const CELL = 8;
const COLUMNS = Math.ceil(PLATE_SIZE / CELL) + 2;
// Touching dots must not count as overlapping through rounding error.
const CLEARANCE = DOT_GAP - 1e-6;

const firstTry = (random) => FIRST_TRIES[Math.floor(random() * FIRST_TRIES.length)];

// The grid has a spare cell on every side, so that a dot on the rim needs no bounds check.
const cellOf = (coordinate) => Math.floor(coordinate / CELL) + 1;

const neighboursAt = (grid, x, y) => grid[cellOf(y) * COLUMNS + cellOf(x)];

// A dot is listed in every cell from which another could reach it, so that a search reads one cell.
function addToGrid(grid, dot) {
  const reach = dot.radius + DOT_GAP + LARGEST;
  const left = cellOf(dot.x - reach);
  const right = cellOf(dot.x + reach);
  const bottom = cellOf(dot.y + reach);
  for (let row = cellOf(dot.y - reach); row <= bottom; row++) {
    for (let cell = row * COLUMNS + left, last = row * COLUMNS + right; cell <= last; cell++) {
      grid[cell].push(dot);
    }
  }
}

/** A dot that touches both `a` and `b`, on the right of the way from one to the other; null if there is no room. */
function dotInNook(grid, a, b, size) {
  const radius = DOT_RADII[size];
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const span = dx * dx + dy * dy;
  const toA = a.radius + DOT_GAP + radius;
  const toB = b.radius + DOT_GAP + radius;
  const along = (toA * toA - toB * toB + span) / (2 * span);
  const across = Math.sqrt((toA * toA) / span - along * along);
  const x = a.x + along * dx - across * dy;
  const y = a.y + along * dy + across * dx;
  const room = FIELD_RADIUS - radius;
  if ((x - CENTRE) * (x - CENTRE) + (y - CENTRE) * (y - CENTRE) > room * room) {
    return null;
  }
  const neighbours = neighboursAt(grid, x, y);
  const clearance = radius + CLEARANCE;
  // The newest dots are the likeliest to be in the way.
  for (let index = neighbours.length - 1; index >= 0; index--) {
    const other = neighbours[index];
    const apartX = other.x - x;
    const apartY = other.y - y;
    const least = other.radius + clearance;
    if (apartX * apartX + apartY * apartY < least * least) {
      return null;
    }
  }
  return {x, y, radius, size};
}

function fillNook(grid, a, b, random) {
  // Most nooks are already taken, and the smallest dot finds that out in one try.
  const smallest = dotInNook(grid, a, b, 0);
  for (let size = smallest ? firstTry(random) : 0; size > 0; size--) {
    const dot = dotInNook(grid, a, b, size);
    if (dot) {
      return dot;
    }
  }
  return smallest;
}

// The nooks that a dot set between `a` and `b` forms with them and with its other close neighbours.
function openNooks(nooks, grid, a, b, dot) {
  nooks.push(a, dot, dot, b);
  const neighbours = neighboursAt(grid, dot.x, dot.y);
  for (let index = 0; index < neighbours.length; index++) {
    const other = neighbours[index];
    const apartX = other.x - dot.x;
    const apartY = other.y - dot.y;
    const near = other.radius + dot.radius + NOOK_WIDTH;
    if (apartX * apartX + apartY * apartY < near * near && other !== a && other !== b) {
      // Of the two sides of this pair, only the one that faces away from `a` and `b` can have room.
      const nearerToA = (b.x - a.x) * apartX + (b.y - a.y) * apartY < 0;
      nooks.push(nearerToA ? other : dot, nearerToA ? dot : other);
    }
  }
}

// A ring of dots against the rim, clockwise, which gives the plate a round edge.
function rimDots(random) {
  const sizes = [];
  const halfAngles = [];
  let total = 0;
  while (total < 2 * Math.PI) {
    const size = firstTry(random);
    sizes.push(size);
    halfAngles.push(Math.asin((DOT_RADII[size] + DOT_GAP / 2) / (FIELD_RADIUS - DOT_RADII[size])));
    total += 2 * halfAngles.at(-1);
  }
  // The last one overshot. Its room is shared out among the rest.
  sizes.pop();
  const stretch = (2 * Math.PI) / (total - 2 * halfAngles.pop());
  let angle = random() * 2 * Math.PI;
  return sizes.map((size, index) => {
    const middle = angle + stretch * halfAngles[index];
    angle = middle + stretch * halfAngles[index];
    const radius = DOT_RADII[size];
    const distance = FIELD_RADIUS - radius;
    return {x: CENTRE + distance * Math.cos(middle), y: CENTRE + distance * Math.sin(middle), radius, size};
  });
}

/**
 * Fills the disc from the rim inwards, each new dot touching two others. It knows nothing of the digits, so neither
 * dot size nor density can give them away. `size` is a dot's place in DOT_RADII.
 */
export function packDots(random) {
  const grid = Array.from({length: COLUMNS * COLUMNS}, () => []);
  const dots = rimDots(random);
  // Pairs of dots, laid flat, each with a nook to try.
  const nooks = dots.flatMap((dot, index) => [dot, dots[(index + 1) % dots.length]]);
  dots.forEach((dot) => addToGrid(grid, dot));

  for (let next = 0; next < nooks.length; next += 2) {
    const a = nooks[next];
    const b = nooks[next + 1];
    const dot = fillNook(grid, a, b, random);
    if (dot) {
      openNooks(nooks, grid, a, b, dot);
      addToGrid(grid, dot);
      dots.push(dot);
    }
  }
  return dots;
}
