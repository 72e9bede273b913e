// A phone runs one copy of the app, so there is no one to wait for or to tell.
export const otherTabs = {
  lockOut: (work) => work(),
  announceChange: () => {},
  onChange: () => {},
};
