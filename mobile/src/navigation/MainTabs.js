import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { useLiveUpdateToasts } from './useLiveUpdateToasts';
import { useNotificationRouting } from './useNotificationRouting';
import { useSharedFileRouting } from './useSharedFileRouting';
import { blockSecondTap } from '../components/TapGuard';
import { useUnreadStatementCount } from '../hooks/mailbox/useUnreadStatementCount';
import { useOpenItems } from '../hooks/submissions/useOpenItems';
import { useSession } from '../hooks/useSession';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MailboxScreen } from '../screens/mailbox/MailboxScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { PeopleScreen } from '../screens/record/PeopleScreen';
import { SubmissionsScreen } from '../screens/submissions/SubmissionsScreen';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const { isSignedIn } = useSession();
  const unreadCount = useUnreadStatementCount();
  const rejectionCount = useOpenItems().rejections.length;
  useLiveUpdateToasts();
  useNotificationRouting();
  useSharedFileRouting();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: blockSecondTap }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      {isSignedIn && (
        <>
          <Tabs.Screen
            name="Submissions"
            component={SubmissionsScreen}
            options={{ tabBarBadge: rejectionCount }}
          />
          <Tabs.Screen
            name="Mailbox"
            component={MailboxScreen}
            options={{ tabBarBadge: unreadCount }}
          />
        </>
      )}
      <Tabs.Screen name="Record" component={PeopleScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
