import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {KINDS} from '../../checks/CheckCatalog';
import {dayAndTimeText} from '../../kit/Dates';
import {DestructiveButton} from '../../kit/DestructiveButton';
import {GlowTile} from '../../kit/GlowTile';
import {Row} from '../../kit/Row';
import {BodyText} from '../../kit/Typography';
import {SPACE} from '../../look/Spacing';
import {deleteSession} from '../../state/History';
import {useVerdict} from '../Result/useVerdict';
import {WORDING as RESULT} from '../Result/Wording';
import {WORDING} from './Wording';

export const HistoryRow = memo(function SessionRow({session}) {
  const navigation = useNavigation();
  const {icon, title, summarize, Scores} = KINDS[session.type];
  const {tone, band} = useVerdict(session);
  const when = dayAndTimeText(session.takenAt);
  const open = () =>
    Scores ? navigation.navigate('result', {sessions: [session]}) : navigation.navigate('scanResult', {scan: session});
  return (
    <Row style={styles.row}>
      <GlowTile testID="history-open" icon={icon} title={title} tone={tone} style={styles.tile} onPress={open}>
        <BodyText size="small">{`${summarize(session.result)}. ${band}.`}</BodyText>
        <BodyText size="small" soft>
          {session.quick ? `${when}, ${WORDING.quick}` : when}
        </BodyText>
      </GlowTile>
      <DestructiveButton
        testID="history-delete"
        icon="trash-can-outline"
        wording={{...RESULT.remove, button: WORDING.remove(title, when)}}
        onConfirm={() => deleteSession(session)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.s},
  tile: {flex: 1},
});
