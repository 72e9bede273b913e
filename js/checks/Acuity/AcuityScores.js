import {Disclosure} from '../../kit/Disclosure';
import {FactRows} from '../../kit/FactRows';
import {Row} from '../../kit/Row';
import {ScoreFigure} from '../../kit/ScoreFigure';
import {BodyText} from '../../kit/Typography';
import {conditionsText} from '../Conditions';
import {entryFor, EYE_NAME, EYES} from '../EyeNames';
import {DENOMINATORS} from './AcuityRules';
import {measureEye} from './AdviceRules';
import {ScalePicture} from './ScalePicture';
import {lineText, logMarText, scoreText, WORDING} from './Wording';

const lineRows = (lineCorrect) => lineCorrect.map((count, line) => [`20/${DENOMINATORS[line]}`, lineText(count)]);

export function AcuityScores({result}) {
  const measured = result.eyes.map(measureEye);
  return (
    <>
      <Row wrap>
        {EYES.map((eye) => {
          const score = entryFor(eye, measured);
          return (
            <ScoreFigure
              key={eye}
              testID={`result-acuity-${eye}`}
              label={EYE_NAME[eye]}
              value={score ? scoreText(score) : WORDING.notTested}
              remark={score && logMarText(score)}
            />
          );
        })}
      </Row>
      <ScalePicture eyes={measured} />
      <BodyText size="small" centered soft>
        {conditionsText(WORDING.conditions, result)}
      </BodyText>
    </>
  );
}

export function AcuityDetail({result}) {
  return (
    <Disclosure testID="result-lines" label={WORDING.detail}>
      {result.eyes.flatMap(({eye, lineCorrect}) => [
        <BodyText key={`${eye} name`} bold>
          {EYE_NAME[eye]}
        </BodyText>,
        <FactRows key={eye} rows={lineRows(lineCorrect)} />,
      ])}
    </Disclosure>
  );
}
