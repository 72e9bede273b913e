import {textUnit} from './TextUnit';

export const FONT = {regular: 'AtkinsonHyperlegible-Regular', bold: 'AtkinsonHyperlegible-Bold'};

const sized = (points, leading) => ({fontSize: textUnit(points), lineHeight: textUnit(leading)});

export const TEXT_SIZE = {
  score: sized(32, 38),
  large: sized(26, 32),
  medium: sized(22, 28),
  lead: sized(20, 26),
  body: sized(18, 25),
  small: sized(16, 22),
};
