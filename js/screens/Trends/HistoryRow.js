import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {KINDS} from '../../checks/CheckCatalog';
import {dayAndTimeText} from '../../kit/Dates';
import {DestructiveButton} from '../../kit/DestructiveButton';
import {Row} from '../../kit/Row';
import {SPACE} from '../../look/Spacing';
import {deleteSession} from '../../state/History';
import {WORDING as RESULT} from '../Result/Wording';
import {SessionTile} from '../shared/SessionTile';
import {WORDING} from './Wording';

export const HistoryRow = memo(function SessionRow({session}) {
  const button = WORDING.remove(KINDS[session.type].title, dayAndTimeText(session.takenAt));
  return (
    <Row style={styles.row}>
      <SessionTile testID="history-open" session={session} style={styles.tile} />
      <DestructiveButton
        testID="history-delete"
        icon="trash-can-outline"
        wording={{...RESULT.remove, button}}
        onConfirm={() => deleteSession(session)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.s},
  tile: {flex: 1},
});
