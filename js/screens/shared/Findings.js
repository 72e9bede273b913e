import {Note} from '../../kit/Note';
import {BodyText} from '../../kit/Typography';

const WORDING = {meaning: 'What it means', limits: 'What it doesn’t check'};

function Passage({title, lines}) {
  return (
    <BodyText>
      <BodyText bold>{`${title}. `}</BodyText>
      {lines.filter(Boolean).join(' ')}
    </BodyText>
  );
}

/** The band, and what to do about it. */
export function VerdictNote({verdict: {tone, band, advice}}) {
  return <Note tone={tone} title={band} titleTestID="result-band" text={advice.filter(Boolean).join(' ')} />;
}

export function Explanation({verdict, limits}) {
  return (
    <>
      <Passage title={WORDING.meaning} lines={verdict.meaning} />
      <Passage title={WORDING.limits} lines={[limits]} />
    </>
  );
}
