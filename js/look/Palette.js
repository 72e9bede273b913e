export const COLOR = {
  page: '#ffffff',
  section: '#f2f2f2',
  ink: '#001028',
  softInk: '#44505f',
  rule: '#c9d1d6',
  band: '#1db3b3',
  fill: '#147b7b',
  tealText: '#0f5b5b',
  border: '#199b9b',
  selected: '#c9ffff',
  amber: '#8a4b00',
  red: '#b00020',
  stimulus: '#000000',
};

// A state is always shown by its icon and words too, never by colour alone.
export const TONE = {
  plain: {ink: COLOR.tealText, wash: COLOR.section, glow: '#00102840', icon: 'information-outline'},
  good: {ink: COLOR.tealText, wash: '#e8fafa', glow: '#1db3b3a0', icon: 'check-circle-outline'},
  caution: {ink: COLOR.amber, wash: '#fff4e0', glow: '#e08a00a0', icon: 'alert-outline'},
  alert: {ink: COLOR.red, wash: '#fdecef', glow: '#b0002080', icon: 'alert-octagon-outline'},
};
