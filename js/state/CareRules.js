export const BREAK_INTERVALS = [20, 30, 45, 60, 90, 120];

const DAY_STARTS = 8 * 60;
const DAY_ENDS = 22 * 60;
const DAY_MS = 24 * 60 * 60 * 1000;

/** The minutes of the day at which a reminder is due: one interval after 08:00, and so on until 22:00. */
export function breakTimes(intervalMin) {
  const count = Math.floor((DAY_ENDS - DAY_STARTS) / intervalMin);
  return Array.from({length: count}, (_, index) => DAY_STARTS + (index + 1) * intervalMin);
}

export const needsBreaks = (traits) => traits.includes('longScreenHours') || traits.includes('strain');

/** Two local days in three bring a tip that suits the person; the third brings one for everyone. */
export function tipFor(tips, traits, date) {
  const day = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
  const general = tips.filter(({suits}) => suits.length === 0);
  const personal = tips.filter(({suits}) => suits.some((trait) => traits.includes(trait)));
  if (personal.length === 0) {
    return general[day % general.length];
  }
  const pool = day % 3 === 0 ? general : personal;
  const turn = day % 3 === 0 ? day / 3 : day - Math.ceil(day / 3);
  return pool[turn % pool.length];
}
