import {useEffect} from 'react';

// As on Android, only the newest handler hears of it.
const handlers = [];

// Screens have no addresses, so one spare history entry stands ready for the browser's Back to use up.
function keepSpareEntry() {
  if (!history.state?.spare) {
    history.pushState({spare: true}, '');
  }
}

window.addEventListener('popstate', () => {
  if (handlers.length > 0) {
    keepSpareEntry();
    handlers.at(-1)();
  }
});

/** Sends the browser's Back to `onBack`. With none, Back leaves the page as usual. */
export function useSystemBack(onBack) {
  useEffect(() => {
    if (!onBack) {
      return undefined;
    }
    keepSpareEntry();
    handlers.push(onBack);
    return () => {
      handlers.splice(handlers.indexOf(onBack), 1);
    };
  }, [onBack]);
}
