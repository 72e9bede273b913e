export const WORDING = {
  title: 'PDF report',
  profile: 'Profile',
  preview: 'Preview',
  empty: 'No tests in this period. Choose a longer one, or take a test first.',
  share: 'Share as PDF',
  working: 'Making the PDF…',
  failed: 'The PDF could not be made. Check that the device has free space, or choose a shorter period.',

  heading: 'Eye Test: self-administered screening report',
  facts: {name: 'Name', birthYear: 'Year of birth', correction: 'Usual correction', period: 'Period'},
  unknown: 'not known',
  period: (from, to) => `${from} to ${to}`,
  method: [
    'Method',
    'Self-administered at home, unsupervised, on a screen calibrated against a bank card. Not clinically validated.',
  ],
  columns: ['Date', 'Result', 'Details'],
  quick: 'quick form',
  byAi: (title) => `${title}: written by an AI model, not a test result`,
};
