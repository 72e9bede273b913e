import {ascending} from 'd3-array';
import uuid from 'react-native-uuid';
import {useShallow} from 'zustand/react/shallow';
import {appState, useAppStore} from './AppStore';
import {traitsOf} from './PersonRules';
import {changeSettings, useSetting} from './Preferences';
import {ownersOf, PART} from './vault/PartLayout';

// Stands in for details that cannot be read, so that the history behind them still opens.
const UNREADABLE = {
  name: 'Unnamed',
  birthYear: null,
  screenHours: null,
  correction: 'none',
  concerns: [],
  createdAt: '',
};
const standIns = {};

/** Oldest first. */
export function profilesOf({folders, parts}) {
  return ownersOf(Object.keys(folders))
    .map((id) => parts[PART.details(id)] ?? (standIns[id] ??= {...UNREADABLE, id}))
    .sort((a, b) => ascending(a.createdAt, b.createdAt));
}

export const useProfiles = () => useAppStore(useShallow(profilesOf));

/** Home waits for the first profile to be stored, so that whoever has seen it is never onboarded again. */
export const useOnboarded = () =>
  useAppStore((state) => {
    const beingStored = state.saveTrouble ? [] : state.unsaved.filter((job) => job.createsOwner);
    return profilesOf(state).length > beingStored.length;
  });

export const anyProfileLeft = () => profilesOf(appState()).length > 0;

/** The profile with this id; with none, or once it is deleted, the first. */
export function useProfile(id) {
  const profiles = useProfiles();
  return profiles.find((profile) => profile.id === id) ?? profiles[0];
}

export const useActiveProfile = () => useProfile(useSetting('activeProfileId'));

export const currentTraits = (profile) => traitsOf(profile, new Date().getFullYear());

export const switchProfile = (id) => changeSettings({activeProfileId: id});

export function addProfile(fields) {
  const profile = {...fields, id: uuid.v4(), createdAt: new Date().toISOString()};
  appState().change(PART.details(profile.id), () => profile, {createsOwner: true});
  switchProfile(profile.id);
}

export function editProfile(profile, fields) {
  const edited = {...profile, ...fields};
  return appState().change(PART.details(profile.id), () => edited);
}
