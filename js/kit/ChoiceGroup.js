import {StyleSheet, View} from 'react-native';
import {COLOR} from '../look/Palette';
import {BORDER, RADIUS, SPACE, TARGET} from '../look/Spacing';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';
import {BodyText} from './Typography';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
};

export function Choice({role = 'checkbox', label, checked, onPress, testID}) {
  // In a browser, Pressable gives the space bar to buttons only.
  function pressOnSpace(event) {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    }
  }
  return (
    <Touchable
      testID={testID}
      role={role}
      aria-checked={checked}
      style={[styles.choice, checked && styles.checked]}
      onPress={onPress}
      onKeyDown={pressOnSpace}
    >
      <Glyph name={MARKS[role][Number(checked)]} size={role === 'switch' ? 36 : 22} />
      <BodyText>{label}</BodyText>
    </Touchable>
  );
}

/** `options` are `[value, text]` pairs. With `multiple`, `value` is the list of those chosen. */
export function ChoiceGroup({label, options, value, onChange, multiple, testID}) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) => (isChosen(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      <BodyText bold>{label}</BodyText>
      <View style={styles.choices}>
        {options.map(([option, text]) => (
          <Choice
            key={option}
            testID={`${testID}-${option}`}
            role={multiple ? 'checkbox' : 'radio'}
            label={text}
            checked={isChosen(option)}
            onPress={() => onChange(multiple ? toggled(option) : option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACE.s},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s},
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET.roomy,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    backgroundColor: COLOR.page,
    borderRadius: RADIUS.key,
    borderWidth: BORDER,
    borderColor: COLOR.border,
  },
  checked: {backgroundColor: COLOR.selected, borderColor: COLOR.tealText},
});
