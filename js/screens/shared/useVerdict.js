import {useCallback, useMemo} from 'react';
import {KINDS} from '../../checks/CheckCatalog';
import {useSessions} from '../../state/History';

const resultsBefore = ({takenAt}, sessions) =>
  sessions.filter((other) => other.takenAt < takenAt).map((other) => other.result);

/** A session's verdict, against as much of the history before it as its test wants to compare with. */
export function useVerdict(session) {
  const {judge, hasBaseline} = KINDS[session.type];
  const isEnough = useCallback(
    (found) => hasBaseline(session.result, resultsBefore(session, found)),
    [session, hasBaseline],
  );
  const {sessions} = useSessions({profileId: session.profileId, types: hasBaseline ? [session.type] : [], isEnough});
  return useMemo(() => judge(session.result, resultsBefore(session, sessions)), [judge, session, sessions]);
}
