import {useEffect, useMemo, useRef} from 'react';
import uuid from 'react-native-uuid';
import {removeImages} from '../device/ImageStore';
import {appState, useAppStore} from './AppStore';
import {areSameParts, partsInRange, walkHistory} from './HistoryRules';
import {PART} from './vault/PartLayout';

/** A profile's sessions, newest first, loaded only as far as the query needs. Keep `isEnough` stable. */
export function useSessions({profileId, types, since, isEnough}) {
  const latest = useRef([]);
  // Only a change to its own parts re-renders the caller; Home and Trends hold dozens of these.
  const parts = useAppStore((state) => {
    const current = partsInRange(state, {profileId, types, since});
    latest.current = areSameParts(current, latest.current) ? latest.current : current;
    return latest.current;
  });
  const {sessions, missing} = useMemo(() => walkHistory(parts, {since, isEnough}), [parts, since, isEnough]);
  const wanted = missing.join(' ');
  useEffect(() => {
    if (wanted) {
      appState().load(wanted.split(' '));
    }
  }, [wanted]);
  return {sessions, complete: !wanted};
}

export async function fetchSessions(query) {
  const {sessions, missing} = walkHistory(partsInRange(appState(), query), query);
  if (missing.length === 0) {
    return sessions;
  }
  await appState().load(missing);
  return fetchSessions(query);
}

export const hasAny = (sessions) => sessions.length > 0;

export const newSession = (fields) => ({id: uuid.v4(), quick: false, takenAt: new Date().toISOString(), ...fields});

export const imageFolderOf = ({profileId, id}) => `${profileId}/${id}`;

const without = (id, sessions = []) => sessions.filter((session) => session.id !== id);

export const saveSession = (session) =>
  appState().change(PART.results(session), (sessions) => [...without(session.id, sessions), session]);

/** Does nothing once the session has been deleted. */
export const replaceSession = (session) =>
  appState().change(PART.results(session), (sessions) =>
    sessions?.map((other) => (other.id === session.id ? session : other)),
  );

export const unlistSession = (session) =>
  appState().change(PART.results(session), (sessions) => {
    const rest = without(session.id, sessions);
    return rest.length > 0 ? rest : undefined;
  });

export async function deleteSession(session) {
  if (session.result.thumbnailPath) {
    await removeImages(imageFolderOf(session));
  }
  await unlistSession(session);
}
