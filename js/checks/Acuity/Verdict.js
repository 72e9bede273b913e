import {OTHER_EYE_ADVICE} from '../EyeNames';
import {assessAcuity} from './AdviceRules';
import {WORDING} from './Wording';

const GRAVEST_FIRST = ['poor', 'reduced', 'unequal', 'unmatched', 'undecided', 'worsened', 'oneEyeOnly'];

export function judgeAcuity(result, earlier = []) {
  const found = assessAcuity(result, earlier);
  const holds = {...found, unmatched: result.unmatched, worsened: found.worsened.length > 0};
  const {tone, band, advice} = WORDING.verdicts[GRAVEST_FIRST.find((finding) => holds[finding]) ?? 'usual'];
  return {
    tone,
    band,
    meaning: [WORDING.meaning, found.unequal && WORDING.unequal, found.screenLimited && WORDING.screenLimited],
    advice: [advice, ...found.worsened.map(WORDING.worsened), found.oneEyeOnly && OTHER_EYE_ADVICE],
  };
}
