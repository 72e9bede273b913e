import {StyleSheet} from 'react-native';
import {useKeyPresses} from '../../device/KeyPresses';
import {ChoiceKey} from '../../kit/ChoiceKey';
import {Row} from '../../kit/Row';
import {LETTERS} from './AcuityRules';
import {UNSEEN} from './EntryRules';
import {WORDING} from './Wording';

const KEY_ROWS = [LETTERS.slice(0, 5), LETTERS.slice(5)];

export function LetterPad({canUndo, onLetter, onUndo}) {
  useKeyPresses({
    ...Object.fromEntries([...LETTERS, UNSEEN].map((letter) => [letter.toLowerCase(), () => onLetter(letter)])),
    backspace: onUndo,
  });
  return (
    <>
      {KEY_ROWS.map((letters) => (
        <Row key={letters[0]}>
          {letters.map((letter) => (
            <ChoiceKey key={letter} testID={`acuity-key-${letter}`} label={letter} onPress={() => onLetter(letter)} />
          ))}
        </Row>
      ))}
      <Row>
        <ChoiceKey testID="acuity-undo" size="body" label={WORDING.undo} disabled={!canUndo} onPress={onUndo} />
        <ChoiceKey
          testID="acuity-unseen"
          size="body"
          label={WORDING.unseen}
          style={styles.wide}
          onPress={() => onLetter(UNSEEN)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({wide: {flexGrow: 2}});
