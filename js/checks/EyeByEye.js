import {useState} from 'react';
import {InstructionStep} from '../kit/InstructionStep';
import {BodyText} from '../kit/Typography';
import {CoverPicture} from './CoverPicture';
import {COVER_PROMPT, EYES} from './EyeNames';

const WORDING = {
  cover: 'Cup a hand over the other eye without pressing on it. Keep both eyes open.',
  coverChild: 'Hold the phone yourself, and cup a hand over your child’s other eye. Watch for peeking.',
  start: 'Start',
  skip: 'Skip this eye',
};

/** Takes the right eye, then the left, through `renderEye(eye, done)`. Either may be skipped, but not both. */
export function EyeByEye({person, promptTestID, renderEye, onBegin, onFinish}) {
  const [{turn, covered, eyes}, setProgress] = useState({turn: 0, covered: false, eyes: []});
  const eye = EYES[turn];
  const isLast = turn === EYES.length - 1;
  const moveOn = (tested) => (isLast ? onFinish(tested) : setProgress({turn: turn + 1, covered: false, eyes: tested}));

  if (covered) {
    return renderEye(eye, (findings) => moveOn([...eyes, {eye, ...findings}]));
  }
  return (
    <InstructionStep
      title={COVER_PROMPT[eye]}
      titleTestID={promptTestID}
      action={WORDING.start}
      skip={(!isLast || eyes.length > 0) && {label: WORDING.skip, onPress: () => moveOn(eyes)}}
      onNext={() => {
        onBegin();
        setProgress({turn, covered: true, eyes});
      }}
    >
      <CoverPicture eye={eye} />
      <BodyText centered>{person.isChild ? WORDING.coverChild : WORDING.cover}</BodyText>
    </InstructionStep>
  );
}
