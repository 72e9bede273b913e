import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {currentAccess} from '../../state/Subscription';

/** Returns `open(isAllowed, route, params)`, which goes by way of the paywall when `isAllowed(access)` says no. */
export function useGate() {
  const navigation = useNavigation();
  return useCallback(
    (isAllowed, ...destination) =>
      isAllowed(currentAccess()) ? navigation.navigate(...destination) : navigation.navigate('paywall', {destination}),
    [navigation],
  );
}

export const isPaid = (access) => access.paid;
