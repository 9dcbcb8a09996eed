import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, leaving the screen by any means requires `confirmLeave()` to resolve to true.
 * Returns a function that leaves without asking.
 */
export function useLeaveGuard(isGuarded, confirmLeave) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isLeavingRef.current || (await confirmLeave())) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
