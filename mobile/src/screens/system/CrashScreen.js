import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { SupportHint } from './SupportHint';
import { EmptyView } from '../../components/EmptyView';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyView
        icon={CircleAlert}
        tone="accent"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
      />
      <SupportHint />
    </Screen>
  );
}
