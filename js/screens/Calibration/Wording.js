export const WORDING = {
  title: 'Match a bank card',
  reasons: {
    missing: 'Tests need your screen’s true scale.',
    ratio: 'The zoom or resolution has changed.',
    size: 'The screen’s size has changed.',
  },
  how: 'Lay it upright on the outline, top edges level. Drag or tap − and + until it fits.',
  doubt: {
    title: 'Does it really fit?',
    text: (widthMm) =>
      `That makes this screen ${Math.round(widthMm / 10)} cm across, which is unusual at its resolution. Check the card again.`,
  },
  card: 'Outline of a bank card',
  larger: 'Larger',
  smaller: 'Smaller',
  save: 'Done',
  keep: 'Keep',
};
