import {useCallback, useState} from 'react';
import {ALL_TYPES, CHECKS} from '../../checks/CheckCatalog';
import {Note} from '../../kit/Note';
import {ListPage} from '../../kit/Page';
import {PillButton} from '../../kit/PillButton';
import {Heading} from '../../kit/Typography';
import {hasAny, useSessions} from '../../state/History';
import {useActiveProfile} from '../../state/People';
import {changeSettings, useSetting} from '../../state/Preferences';
import {RangeChoice, rangeStart} from '../shared/RangeChoice';
import {ScreenFrame} from '../shared/ScreenFrame';
import {isPaid, useGate} from '../shared/useGate';
import {CheckTrend} from './CheckTrend';
import {HistoryRow} from './HistoryRow';
import {WORDING} from './Wording';

const CHARTED = CHECKS.filter((check) => check.trend);
const CHARTED_TYPES = CHARTED.map((check) => check.type);
const ROWS_AHEAD = 30;

const renderRow = ({item}) => <HistoryRow session={item} />;

function NoTests({profileId}) {
  const {sessions, complete} = useSessions({profileId, types: ALL_TYPES, isEnough: hasAny});
  const [title, text] = hasAny(sessions)
    ? [WORDING.noneInRange, WORDING.noneInRangeHint]
    : [WORDING.none, WORDING.noneHint];
  return complete && <Note testID="trends-empty" title={title} text={text} />;
}

export function TrendsScreen({navigation}) {
  const {id: profileId, name} = useActiveProfile();
  const range = useSetting('trendRange');
  const since = rangeStart(range);
  const open = useGate();
  // The list loads older months only as it is scrolled towards them.
  const [rowsWanted, setRowsWanted] = useState(ROWS_AHEAD);
  const isEnough = useCallback((found) => found.length >= rowsWanted, [rowsWanted]);
  const listed = useSessions({profileId, types: ALL_TYPES, since, isEnough});
  const charted = useSessions({profileId, types: CHARTED_TYPES, since});
  // A chart of half the period would mislead, and rows shown before the charts would jump from under a finger.
  const sessions = charted.complete ? listed.sessions : [];

  const header = (
    <>
      <RangeChoice testID="trends-range" value={range} onChange={(trendRange) => changeSettings({trendRange})} />
      {charted.complete &&
        CHARTED.map((check) => <CheckTrend key={check.type} check={check} allSessions={charted.sessions} />)}
      {hasAny(sessions) ? (
        <>
          <PillButton
            testID="trends-report"
            kind="outlined"
            icon="file-document-outline"
            label={WORDING.report}
            onPress={() => open(isPaid, 'report')}
          />
          <Heading>{WORDING.history}</Heading>
        </>
      ) : (
        charted.complete && listed.complete && <NoTests profileId={profileId} />
      )}
    </>
  );
  return (
    <ScreenFrame title={WORDING.title} subtitle={name} onBack={navigation.goBack}>
      <ListPage
        testID="history"
        header={header}
        data={sessions}
        renderItem={renderRow}
        onEndReached={() => setRowsWanted(sessions.length + ROWS_AHEAD)}
      />
    </ScreenFrame>
  );
}
