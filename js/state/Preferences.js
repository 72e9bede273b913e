import uuid from 'react-native-uuid';
import {appState, useAppStore} from './AppStore';
import {PART} from './vault/PartLayout';

const DEFAULTS = {
  reminderEnabled: false,
  reminderIntervalMin: 20,
  activeProfileId: null,
  installId: null,
  trendRange: '30',
  agreedToScan: false,
  agreedToCoach: false,
};

const settingOf = (state, name) => state.parts[PART.settings]?.[name] ?? DEFAULTS[name];

export const useSetting = (name) => useAppStore((state) => settingOf(state, name));

export const changeSettings = (patch) => appState().change(PART.settings, (now) => ({...DEFAULTS, ...now, ...patch}));

/** Made on first use, so that someone who never uses the relay has none. */
export function installId() {
  if (!settingOf(appState(), 'installId')) {
    changeSettings({installId: uuid.v4()});
  }
  return settingOf(appState(), 'installId');
}
