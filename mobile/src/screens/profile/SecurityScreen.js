import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SettingsScreen } from '../../components/SettingsScreen';
import { SwitchRow } from '../../components/Switch';
import { useBiometrics } from '../../hooks/access/useBiometrics';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

export function SecurityScreen({ navigation }) {
  const { t } = useTranslation();
  const { adapters, lock } = useServices();
  const biometrics = useBiometrics();
  const biometricsChange = useMutationWithErrorToast((isOn) =>
    isOn ? biometrics.enableBiometrics() : biometrics.disableBiometrics(),
  );

  return (
    <SettingsScreen title={t('profile.security.title')} subtitle={t('profile.security.subtitle')}>
      <CardList>
        {biometrics.isAvailable && (
          <SwitchRow
            icon={biometrics.icon}
            tone="info"
            title={t('auth.biometrics.use', { name: biometrics.name })}
            subtitle={t('profile.security.biometricsHint')}
            isOn={biometrics.isEnabled}
            isDisabled={biometricsChange.isPending}
            onChange={biometricsChange.mutate}
          />
        )}
        <ListRow
          icon={RectangleEllipsis}
          tone="info"
          title={t('profile.changePin.label')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon={LockKeyhole}
          tone="info"
          title={t('profile.security.lockNow')}
          trailing={null}
          onPress={lock.lockApp}
        />
      </CardList>
      {!biometrics.isAvailable && (
        <Notice
          tone="neutral"
          icon={biometrics.icon}
          message={t('profile.security.noBiometrics')}
          actions={[
            { label: t('common.openSettings'), onPress: adapters.systemSettings.openAppSettings },
          ]}
        />
      )}
    </SettingsScreen>
  );
}
