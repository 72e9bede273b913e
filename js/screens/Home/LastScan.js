import {hasAny, useSessions} from '../../state/History';
import {SessionTile} from '../shared/SessionTile';

/** An answer can come after its screen was left, and an urgent one must not wait unseen in the history. */
export function LastScan({profileId}) {
  const {sessions} = useSessions({profileId, types: ['scan'], isEnough: hasAny});
  return hasAny(sessions) && <SessionTile testID="home-scan" session={sessions[0]} />;
}
