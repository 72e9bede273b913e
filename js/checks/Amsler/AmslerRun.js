import {useState} from 'react';
import {InstructionStep} from '../../kit/InstructionStep';
import {Pointers} from '../../kit/Pointers';
import {EyeByEye} from '../EyeByEye';
import {bandOfMarks} from './AmslerRules';
import {MarkableGrid} from './MarkableGrid';
import {WORDING} from './Wording';

export function AmslerRun({person, ruler, onBegin, onFinish}) {
  const [ready, setReady] = useState(false);
  if (!ready) {
    return (
      <InstructionStep title={WORDING.setUp} action={WORDING.next} onNext={() => setReady(true)}>
        <Pointers items={WORDING.setUpPointers} />
      </InstructionStep>
    );
  }
  return (
    <EyeByEye
      person={person}
      promptTestID="amsler-eye"
      onBegin={onBegin}
      onFinish={(eyes) => onFinish({eyes})}
      renderEye={(eye, done) => (
        <MarkableGrid
          eye={eye}
          pointsPerMm={ruler.pointsPerMm}
          onDone={(markedCells) => done({markedCells, band: bandOfMarks(markedCells)})}
        />
      )}
    />
  );
}
