import {FigureRow} from '../../kit/PathFigure';
import {entryFor, EYE_NAME, EYES, OTHER_EYE_ADVICE} from '../EyeNames';
import {isCount, isEyeList, isListOf} from '../ShapeRules';
import {bandOfMarks, LAST_CELL} from './AmslerRules';
import {AmslerRun} from './AmslerRun';
import {gridFigure} from './GridFigure';
import {WORDING} from './Wording';

function eyeText(eyes, eye) {
  const entry = entryFor(eye, eyes);
  return `${EYE_NAME[eye]}: ${entry ? WORDING.marks(entry.markedCells.length) : WORDING.notTested}`;
}

const summarize = ({eyes}) => EYES.map((eye) => eyeText(eyes, eye)).join('. ');

const figuresOf = ({eyes}) => eyes.map(({eye, markedCells}) => gridFigure(eyeText(eyes, eye), markedCells));

export const amslerCheck = {
  type: 'amsler',
  title: WORDING.title,
  fullTitle: WORDING.title,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'grid',
  suits: ['over60'],
  Run: AmslerRun,
  Scores: ({result}) => <FigureRow figures={figuresOf(result)} />,
  isResult: ({eyes}) => isEyeList(eyes, ({markedCells}) => isListOf(markedCells, (cell) => isCount(cell, LAST_CELL))),
  summarize,
  judge({eyes}) {
    const {tone, band, meaning, advice} = WORDING.verdicts[bandOfMarks(eyes.flatMap((eye) => eye.markedCells))];
    const oneEyeOnly = eyes.length < EYES.length;
    return {
      tone: oneEyeOnly && tone === 'good' ? 'plain' : tone,
      band,
      meaning: [meaning],
      advice: [advice, oneEyeOnly && OTHER_EYE_ADVICE],
    };
  },
  reportRows: (result) => [
    ['Conditions', WORDING.conditions],
    ['Marks', summarize(result)],
  ],
  reportFigures: (result) => (result.eyes.some((eye) => eye.markedCells.length > 0) ? figuresOf(result) : []),
};
