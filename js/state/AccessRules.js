export const MOST_PROFILES = 5;

/** The one rule for what is unlocked. `profiles` is oldest first, and `now` is in milliseconds. */
export function accessFor(entitlement, profiles, now) {
  const paid = Boolean(entitlement?.isPro) && now < Date.parse(entitlement.expiresAt);
  return {
    paid,
    // After a lapse the coach's threads can still be read.
    hasThreads: Boolean(entitlement?.expiresAt),
    roomForProfile: profiles.length < MOST_PROFILES,
    // A profile that is not usable can still be viewed and deleted.
    canUse: (profileId) => paid || profileId === profiles[0]?.id,
  };
}
