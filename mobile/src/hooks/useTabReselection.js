import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onReselect` when the tab of the calling screen is pressed while it is selected. Unlike
 * `useScrollToTop`, it also works outside a navigator.
 */
export function useTabReselection(onReselect) {
  const navigation = useContext(NavigationContext);
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) onReselect();
  });
  useEffect(() => navigation?.addListener('tabPress', () => handleTabPress()), [navigation]);
}
