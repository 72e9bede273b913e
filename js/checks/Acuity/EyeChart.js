import {useState} from 'react';
import {Note} from '../../kit/Note';
import {StimulusPage} from '../../kit/Page';
import {useTapGuard} from '../../kit/TapGuard';
import {Heading} from '../../kit/Typography';
import {COVER_PROMPT} from '../EyeNames';
import {DENOMINATORS, NOT_TESTABLE} from './AcuityRules';
import {enterLetter, openLine} from './EntryRules';
import {EntrySlots} from './EntrySlots';
import {LetterLine} from './LetterLine';
import {LetterPad} from './LetterPad';
import {WORDING} from './Wording';

/** Takes one eye down the chart. `blank` is what this screen can show right now. */
export function EyeChart({eye, blank, quick, ruler, width, onDone}) {
  const [progress, setProgress] = useState(() => openLine(blank, quick, Math.random));
  const accepts = useTapGuard(progress.letters);
  // A window narrowed half-way would crop the row, and cropped letters must not be scored.
  const fits = blank[progress.line] !== NOT_TESTABLE;

  function onLetter(letter) {
    if (!fits || !accepts(letter)) {
      return;
    }
    const next = enterLetter(progress, letter, quick, Math.random);
    if (next.line === null) {
      onDone(next.lines);
    } else {
      setProgress(next);
    }
  }

  function onUndo() {
    if (progress.before && accepts('undo')) {
      setProgress(progress.before);
    }
  }

  return (
    <StimulusPage
      prompt={
        <Heading testID="acuity-eye" size="lead">
          {COVER_PROMPT[eye]}
        </Heading>
      }
      controls={
        <>
          <EntrySlots given={progress.given} />
          <LetterPad canUndo={Boolean(progress.before)} onLetter={onLetter} onUndo={onUndo} />
        </>
      }
    >
      {fits ? (
        <LetterLine letters={progress.letters} denominator={DENOMINATORS[progress.line]} ruler={ruler} width={width} />
      ) : (
        <Note tone="caution" text={WORDING.tooNarrow} />
      )}
    </StimulusPage>
  );
}
