export const WORDING = {
  more: 'More about this result',
  save: 'Save',
  discard: 'Discard',
  remove: {
    button: 'Delete',
    title: 'Delete this result?',
    text: 'This can’t be undone.',
    yes: 'Delete',
    no: 'Keep',
  },
};
