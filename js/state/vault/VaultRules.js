import {group} from 'd3-array';
import {folderOf} from './PartLayout';

// Pure steps on the vault's state.

export const CLOSED_VAULT = {
  status: 'loading',
  // Every part's key by folder, oldest month first.
  folders: {},
  // The parts loaded so far, as they are in storage.
  stored: {},
  // Changes that have not reached storage yet, oldest first.
  unsaved: [],
  // What the app shows: `stored` with `unsaved` applied.
  parts: {},
  problems: {},
  saveTrouble: null,
};

export function foldersOf(keys) {
  return Object.fromEntries(group([...new Set(keys)].sort(), folderOf));
}

export function withKey(folders, key) {
  const siblings = folders[folderOf(key)] ?? [];
  return siblings.includes(key) ? folders : {...folders, ...foldersOf([...siblings, key])};
}

export function withReadings({stored, problems}, readings) {
  const next = {stored: {...stored}, problems: {...problems}};
  for (const {key, data, problem} of readings) {
    next.stored[key] = data;
    if (problem) {
      next.problems[key] = problem;
    } else {
      delete next.problems[key];
    }
  }
  return next;
}

export function shownParts({stored, unsaved}) {
  const parts = {...stored};
  for (const {key, change} of unsaved) {
    parts[key] = change(parts[key]);
  }
  return parts;
}
