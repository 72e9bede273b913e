import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Sends Android's back button to `onBack`. With none, the button leaves the app as usual. */
export function useSystemBack(onBack) {
  useEffect(() => {
    if (!onBack) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
