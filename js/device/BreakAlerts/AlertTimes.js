import dayjs from 'dayjs';

// Android holds about 50 triggers and iOS 64. Every 20 minutes from 08:00 to 22:00 makes 42.
const MOST_ALERTS = 42;
const LAST_ALERT_GRACE_MINUTES = 20;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** The next time the local clock shows this minute of the day, in milliseconds. */
export function nextDueAt(minuteOfDay, now) {
  const on = (day) =>
    day
      .hour(Math.floor(minuteOfDay / 60))
      .minute(minuteOfDay % 60)
      .startOf('minute')
      .valueOf();
  const today = on(dayjs(now));
  return today > now ? today : on(dayjs(now).add(1, 'day'));
}

/** Each alert is worth showing only until the next is due, so that held-up alerts never pile up or run into the night. */
export function planAlerts(minutesOfDay) {
  if (minutesOfDay.length > MOST_ALERTS) {
    throw new RangeError(`At most ${MOST_ALERTS} break alerts a day can be scheduled, not ${minutesOfDay.length}.`);
  }
  const minutes = [...minutesOfDay].sort((a, b) => a - b);
  return minutes.map((minuteOfDay, index) => ({
    id: `break-${minuteOfDay}`,
    minuteOfDay,
    freshForMs: ((minutes[index + 1] ?? minuteOfDay + LAST_ALERT_GRACE_MINUTES) - minuteOfDay) * MINUTE_MS,
  }));
}

/** `dueAt` may be days old, since an alert repeats every 24 hours. */
export function isStale({dueAt, freshForMs}, now) {
  return (now - dueAt) % DAY_MS >= freshForMs;
}
