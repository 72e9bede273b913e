export const WORDING = {
  part: (title, place, count) => `${title}, ${place} of ${count}`,
  stop: 'Stop the test',
  leave: (someFinished) => ({
    title: 'Stop this test?',
    text: `Nothing of this test will be saved.${someFinished ? ' The parts you finished are kept.' : ''}`,
    yes: 'Stop',
    no: 'Carry on',
  }),
};
