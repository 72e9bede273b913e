import {useMemo, useState} from 'react';
import {ChoiceGroup} from '../../kit/ChoiceGroup';
import {Disclosure} from '../../kit/Disclosure';
import {FactRows} from '../../kit/FactRows';
import {ScoreFigure} from '../../kit/ScoreFigure';
import {SPACE} from '../../look/Spacing';
import {drawPlate, planPlates} from './generator';
import {Plate} from './Plate';
import {usePlateSize} from './usePlateSize';
import {WORDING} from './Wording';

export function ColorScores({result}) {
  return (
    <ScoreFigure
      testID="result-color"
      label={WORDING.scoreLabel}
      value={WORDING.score(result.correct)}
      remark={WORDING.misses(result.redGreenMisses)}
    />
  );
}

function PlateReview({seed, answers, given}) {
  const [index, setIndex] = useState(0);
  const size = usePlateSize(SPACE.l);
  // The stored answer, not the plan's, so that an old result shows its own number whatever the generator does now.
  const layers = useMemo(() => drawPlate({...planPlates(seed)[index], answer: answers[index]}), [seed, answers, index]);
  const options = answers.map((answer, plate) => [
    plate,
    given[plate] === answer ? `${plate + 1}` : `${plate + 1} ${WORDING.missed}`,
  ]);
  return (
    <>
      <ChoiceGroup
        testID="review-plate"
        label={index === 0 ? `${WORDING.plate(index)} (${WORDING.control})` : WORDING.plate(index)}
        options={options}
        value={index}
        onChange={setIndex}
      />
      <FactRows
        rows={[
          [WORDING.shown, answers[index]],
          [WORDING.given, given[index] ?? WORDING.nothing],
        ]}
      />
      <Plate testID="review-picture" layers={layers} size={size} />
    </>
  );
}

export function ColorDetail({result}) {
  return (
    <Disclosure testID="result-plates" label={WORDING.lookBack}>
      <PlateReview {...result} />
    </Disclosure>
  );
}
