import {useEffect} from 'react';

// Screens have no addresses, so one spare history entry stands ready for the browser's Back to use up.
function keepSpareEntry() {
  if (!history.state?.spare) {
    history.pushState({spare: true}, '');
  }
}

/** Sends the browser's Back to `onBack`. With none, Back leaves the page as usual. */
export function useSystemBack(onBack) {
  useEffect(() => {
    if (!onBack) {
      return undefined;
    }
    const onPop = () => {
      keepSpareEntry();
      onBack();
    };
    keepSpareEntry();
    window.addEventListener('popstate', onPop);
    return () => window.removeEventListener('popstate', onPop);
  }, [onBack]);
}
