export const WORDING = {
  app: 'Eye Test',
  switcher: (name) => `${name}: switch profile`,
  quick: 'Quick check',
  quickBlurb: 'Sharpness, colour and blinks in about 90 seconds',
  notTaken: 'Not taken yet',
  readOnly: 'This profile is read-only without a subscription. Its results are kept.',
  unadjusted: 'The card was saved without being adjusted, so letter sizes may be wrong.',
  recalibrate: 'Match a card',
  urgent: {
    title: 'Get care today',
    text: 'Don’t test, and go now, for sudden loss of sight, new flashes or floaters, a curtain or shadow, eye pain or an injury. For chemicals, rinse with water for 20 minutes first.',
  },
  trends: 'Trends',
  scan: 'Scan',
  coach: 'Coach',
  settings: 'Settings',
};
