import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconKey} from '../../kit/IconKey';
import {LabelledInput} from '../../kit/LabelledInput';
import {Row} from '../../kit/Row';
import {COLUMN, SPACE} from '../../look/Spacing';
import {LONGEST_MESSAGE} from '../../services/AiReplyRules';
import {WORDING} from './Wording';

/** `onSend(text, sent)` calls `sent` once the text is safe in the thread; until then it stays in the box. */
export function Composer({initial = '', onType, onSend}) {
  const [typed, setTyped] = useState(initial);
  const text = typed.trim();
  const {length} = [...text];
  const tooLong = length > LONGEST_MESSAGE;

  function change(next) {
    setTyped(next);
    onType(next);
  }

  return (
    <Row style={styles.composer}>
      <View style={styles.box}>
        <LabelledInput
          testID="coach-input"
          multiline
          label={WORDING.input}
          value={typed}
          error={tooLong && WORDING.tooLong(length)}
          style={styles.input}
          onChangeText={change}
        />
      </View>
      <IconKey
        testID="coach-send"
        outlined
        icon="send"
        label={WORDING.send}
        disabled={length === 0 || tooLong}
        onPress={() => onSend(text, () => change(''))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: {...COLUMN, alignItems: 'flex-end', paddingHorizontal: SPACE.l, paddingVertical: SPACE.s},
  box: {flex: 1},
  input: {maxHeight: 140},
});
