import {group} from 'd3-array';
import {monthOf, resultsFolder} from './vault/PartLayout';

const newestFirst = (a, b) => Number(a.takenAt < b.takenAt) - Number(a.takenAt > b.takenAt);

/**
 * Walks a profile's history back a month at a time, as far as `since` (an ISO time) or until `isEnough(sessions)`.
 * If it meets a month that is not loaded, `missing` names the parts to load before asking again.
 */
export function walkHistory({folders, stored, parts}, {profileId, types, since = '', isEnough}) {
  const keys = types.flatMap((type) => folders[resultsFolder(profileId, type)] ?? []);
  const byMonth = group(keys, (key) => key.slice(-7));
  const months = [...byMonth.keys()]
    .filter((month) => month >= monthOf(since))
    .sort()
    .reverse();
  const sessions = [];
  for (const [walked, month] of months.entries()) {
    const found = byMonth.get(month).flatMap((key) => parts[key] ?? []);
    sessions.push(...found.filter((session) => session.takenAt >= since).sort(newestFirst));
    if (!byMonth.get(month).every((key) => key in stored)) {
      // Batches double, so a near answer costs one small read and a far one only a few.
      const ahead = months.slice(walked, isEnough ? 2 * walked + 1 : undefined);
      return {sessions, missing: ahead.flatMap((next) => byMonth.get(next))};
    }
    if (isEnough?.(sessions)) {
      break;
    }
  }
  return {sessions, missing: []};
}
