import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {InstructionStep} from '../../kit/InstructionStep';
import {Note} from '../../kit/Note';
import {Pointers} from '../../kit/Pointers';
import {CorrectionChoice} from '../CorrectionChoice';
import {EyeByEye} from '../EyeByEye';
import {blankLines, NOT_REACHED, scoreEye} from './AcuityRules';
import {DistancePicture} from './DistancePicture';
import {EyeChart} from './EyeChart';
import {WORDING} from './Wording';

export function AcuityRun({person, ruler, quick, onBegin, onFinish, onSkip}) {
  const [ready, setReady] = useState(false);
  const [corrected, setCorrected] = useState(person.wearsCorrection);
  const width = Math.floor(useWindowDimensions().width);
  const {pxPerMm, pointsPerMm} = ruler;
  const blank = blankLines({pxPerMm, widthPx: (width / pointsPerMm) * pxPerMm});

  if (!blank.includes(NOT_REACHED)) {
    return (
      <InstructionStep title={WORDING.noLines.title} action={WORDING.noLines.action} onNext={onSkip}>
        <Note tone="caution" text={WORDING.noLines.text} />
      </InstructionStep>
    );
  }
  if (!ready) {
    return (
      <InstructionStep title={WORDING.setUp} action={WORDING.next} onNext={() => setReady(true)}>
        <DistancePicture />
        <Pointers items={WORDING.setUpPointers(person.isChild)} />
        <CorrectionChoice value={corrected} onChange={setCorrected} />
      </InstructionStep>
    );
  }
  return (
    <EyeByEye
      person={person}
      promptTestID="acuity-eye"
      onBegin={onBegin}
      onFinish={(eyes) => onFinish({corrected, unmatched: ruler.unmatched, eyes})}
      renderEye={(eye, done) => (
        <EyeChart
          eye={eye}
          blank={blank}
          quick={quick}
          ruler={ruler}
          width={width}
          onDone={(lineCorrect) => done({lineCorrect, snellenDenominator: scoreEye(lineCorrect).denominator})}
        />
      )}
    />
  );
}
