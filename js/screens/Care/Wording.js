import {ALERTS_NEED_OPEN_PAGE} from '../../device/BreakAlerts';

export const WORDING = {
  title: 'Today’s eye care',
  lookAway: 'Look away for 20 seconds',
  reminder: 'Break reminder',
  schedule: (minutes) =>
    `Every ${minutes} minutes from 08:00 to 22:00, never at night${ALERTS_NEED_OPEN_PAGE ? ', while this page is open' : ''}.`,
  suggested: 'Worth turning on, given your screen time or strain.',
  trouble: {
    refused: ALERTS_NEED_OPEN_PAGE
      ? 'The reminder is off, because this browser doesn’t allow notifications here. Allow them in its site settings; most phone browsers can’t.'
      : 'The reminder is off, because notifications are not allowed. Allow them for Eye Test in your phone’s settings.',
    failed: 'The reminder is off, because this device would not schedule it. Try turning it on again.',
  },

  breakTitle: 'Look away',
  stages: {
    ready: 'Pick something at least 6 metres (20 feet) away. Tap Start, then rest your eyes on it and blink slowly.',
    running: 'Keep looking far away. Blink slowly.',
    done: 'That’s 20 seconds. Well done.',
  },
  secondsLeft: 'Seconds left',
  start: 'Start',
  finish: 'Done',
};
