import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Card } from './Card';
import { ListRow } from './ListRow';
import { useAnnouncement } from '../hooks/useAnnouncement';

const VISIBILITY_MS = { success: 3000, info: 6000, error: 6000 };

function ToastCard({ toast, icon, tone }) {
  useAnnouncement(toast.isVisible && toast.text1);
  if (!toast.isVisible) return null;
  return (
    <Card
      role="alert"
      alignSelf="stretch"
      marginHorizontal="$md"
      paddingVertical={0}
      borderColor="$inputBorder"
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={toast.text1}
        titleProps={{ fontSize: 15, lineHeight: 20 }}
        subtitle={toast.text2}
        onPress={toast.props.onPress}
      />
    </Card>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastCard toast={toast} icon={Check} tone="brand" />,
  info: (toast) => <ToastCard toast={toast} icon={Bell} tone="info" />,
  error: (toast) => <ToastCard toast={toast} icon={CircleAlert} tone="danger" />,
};

/** Shows and announces a message. `type` is 'success', 'info' or 'error'. */
export function showToast({ type = 'success', title, message, onPress }) {
  function handlePress() {
    Toast.hide();
    onPress();
  }

  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_MS[type],
    props: { onPress: onPress && handlePress },
  });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
