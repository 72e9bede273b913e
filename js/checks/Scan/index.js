import {EYE_NAME, EYES} from '../EyeNames';
import {isListOf, isText} from '../ShapeRules';
import {WORDING} from './Wording';

// A scan is a session like any other in the history, but it needs the relay, so a screen runs it.
export const scanKind = {
  type: 'scan',
  title: WORDING.title,
  fullTitle: WORDING.fullTitle,
  limits: WORDING.limits,
  icon: 'camera-outline',
  writtenByAi: true,
  isResult: ({eye, status, observations, urgency, thumbnailPath}) =>
    EYES.includes(eye) &&
    isText(thumbnailPath) &&
    isListOf(observations, isText) &&
    (status === 'done' ? urgency in WORDING.verdicts : status === 'failed'),
  summarize: ({eye}) => EYE_NAME[eye],
  judge({status, urgency}) {
    if (status !== 'done') {
      return {tone: 'caution', band: WORDING.failed, meaning: [], advice: []};
    }
    const verdict = WORDING.verdicts[urgency];
    return {...verdict, meaning: [WORDING.meaning], advice: [verdict.advice]};
  },
  reportRows: ({eye, observations}) => [
    ['Photo of', EYE_NAME[eye]],
    ...(observations.length > 0 ? [[WORDING.observations, observations.join(' ')]] : []),
  ],
};
