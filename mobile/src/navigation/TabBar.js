import CircleUser from 'lucide-react-native/icons/circle-user-round';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Center, Row } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const TAB_ICONS = {
  Home: House,
  Submissions: ReceiptText,
  Mailbox: Mail,
  Record: FolderHeart,
  Profile: CircleUser,
};

function Tab({ name, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const title = t(`common.tabs.${name}`);
  const color = isSelected ? '$brand' : '$textMuted';
  return (
    <Touchable
      role="tab"
      label={badgeCount ? t(`common.tabBadges.${name}`, { title, count: badgeCount }) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      style={styles.tab}
      onPress={onPress}
    >
      <Center
        width={54}
        height={30}
        borderRadius="$round"
        backgroundColor={isSelected ? '$brandMuted' : 'transparent'}
      >
        <Icon icon={TAB_ICONS[name]} color={color} size={22} />
        <CountBadge count={badgeCount} top={-4} right={2} />
      </Center>
      <Text
        variant="small"
        fontFamily={isSelected ? '$bodyBold' : '$body'}
        color={color}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <Row
      role="tablist"
      paddingHorizontal={6}
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, paddingVertical: 7 },
});
