export const WORDING = {
  opening: 'Opening your results…',
  unopened: {
    title: 'Your saved data could not be opened',
    text: 'Nothing has been changed or lost. Free some space, or allow this page to store data, then try again.',
    action: 'Try again',
  },
  crashed: {
    title: 'Something went wrong',
    text: 'Your saved results are safe, and no report was sent to anyone.',
    action: 'Start again',
  },
};
