import {useEffect} from 'react';
import {create} from 'zustand';
import {
  cancelBreakAlerts,
  hasAlertPermission,
  requestAlertPermission,
  scheduleBreakAlerts,
} from '../device/BreakAlerts';
import {breakTimes} from './CareRules';
import {changeSettings, useSetting} from './Preferences';

const ALERT = {title: 'Time for an eye break', body: 'Look at something far away for 20 seconds.'};

/** Why the reminder is off against the person's wish: 'refused', 'failed' or null. */
export const useReminderTrouble = create(() => null);

function giveUp(trouble) {
  useReminderTrouble.setState(trouble, true);
  changeSettings({reminderEnabled: false});
}

export async function setReminder(wanted) {
  useReminderTrouble.setState(null, true);
  if (wanted && !(await requestAlertPermission().catch(() => false))) {
    giveUp('refused');
  } else {
    changeSettings({reminderEnabled: wanted});
  }
}

async function apply(enabled, intervalMin) {
  if (!enabled) {
    await cancelBreakAlerts();
  } else if (await hasAlertPermission()) {
    await scheduleBreakAlerts({...ALERT, minutesOfDay: breakTimes(intervalMin)});
  } else {
    giveUp('refused');
  }
}

/** Keeps the device's alerts in step with the settings. Doing so at every launch also follows time-zone changes. */
export function useReminderSchedule(onboarded) {
  const enabled = useSetting('reminderEnabled') && onboarded;
  const intervalMin = useSetting('reminderIntervalMin');
  useEffect(() => {
    apply(enabled, intervalMin).catch(() => enabled && giveUp('failed'));
  }, [enabled, intervalMin]);
}
