import {ScrollView, StyleSheet} from 'react-native';
import {create} from 'zustand';
import {Note} from '../../kit/Note';
import {PillButton} from '../../kit/PillButton';
import {COLUMN, SPACE} from '../../look/Spacing';
import {appState, useAppStore} from '../../state/AppStore';
import {WORDING} from './Wording';

const useDismissed = create(() => ({}));

function useNotice() {
  const saveTrouble = useAppStore((state) => state.saveTrouble);
  const problems = useAppStore((state) => state.problems);
  const dismissed = useDismissed();
  const problem = Object.entries(problems).find(([key]) => !dismissed[key])?.[1];
  if (saveTrouble) {
    const action = saveTrouble === 'failed' && {label: WORDING.retry, onPress: () => appState().save()};
    return {tone: 'alert', text: WORDING.saveTrouble[saveTrouble], action};
  }
  const action =
    problem === 'unread'
      ? {label: WORDING.retry, onPress: () => appState().open()}
      : {label: WORDING.dismiss, onPress: () => useDismissed.setState(problems)};
  return problem && {tone: 'caution', text: WORDING.problems[problem], action};
}

export function StorageNotice() {
  const notice = useNotice();
  if (!notice) {
    return null;
  }
  return (
    <ScrollView style={styles.strip} contentContainerStyle={styles.content}>
      <Note testID="storage-notice" role="alert" tone={notice.tone} text={notice.text}>
        {notice.action && <PillButton testID="storage-action" kind="outlined" {...notice.action} />}
      </Note>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
  content: {...COLUMN, paddingHorizontal: SPACE.l},
});
