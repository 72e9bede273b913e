import {descending, groups} from 'd3-array';
import {monthOf, resultsFolder} from './vault/PartLayout';

const monthOfKey = (key) => key.slice(key.lastIndexOf('/') + 1);

/** The parts that hold a profile's sessions of these types, back to `since` (an ISO time). */
export function partsInRange({folders, stored, parts}, {profileId, types, since = ''}) {
  return types
    .flatMap((type) => folders[resultsFolder(profileId, type)] ?? [])
    .map((key) => ({key, month: monthOfKey(key), loaded: key in stored, sessions: parts[key]}))
    .filter(({month}) => month >= monthOf(since));
}

export const areSameParts = (some, others) =>
  some.length === others.length &&
  some.every(
    ({key, loaded, sessions}, place) =>
      key === others[place].key && loaded === others[place].loaded && sessions === others[place].sessions,
  );

/**
 * Walks those parts back a month at a time, to their end or until `isEnough(sessions)`.
 * If it meets a month that is not loaded, `missing` names the parts to load before asking again.
 */
export function walkHistory(parts, {since = '', isEnough}) {
  const months = groups(parts, ({month}) => month)
    .sort(([a], [b]) => descending(a, b))
    .map(([, ofMonth]) => ofMonth);
  const sessions = [];
  for (const [walked, ofMonth] of months.entries()) {
    const found = ofMonth.flatMap((part) => part.sessions ?? []).filter(({takenAt}) => takenAt >= since);
    sessions.push(...found.sort((a, b) => descending(a.takenAt, b.takenAt)));
    if (!ofMonth.every(({loaded}) => loaded)) {
      // Batches double, so a near answer costs one small read and a far one only a few.
      const ahead = months.slice(walked, isEnough ? 2 * walked + 1 : undefined);
      return {sessions, missing: ahead.flat().map(({key}) => key)};
    }
    if (isEnough?.(sessions)) {
      break;
    }
  }
  return {sessions, missing: []};
}
