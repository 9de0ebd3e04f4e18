import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Download from 'lucide-react-native/icons/download';
import Headset from 'lucide-react-native/icons/headset';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { ContractCard } from './ContractCard';
import { SessionNotice } from '../../components/access/SessionNotice';
import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { MailboxSettingsSection } from '../../components/mailbox/MailboxSettingsSection';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { DeviceNameRow } from '../../components/sync/DeviceNameRow';
import { SyncSettingsRow } from '../../components/sync/SyncSettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBiometrics } from '../../hooks/access/useBiometrics';
import { useLocalDataDeletion, useSignOut } from '../../hooks/access/useSessionEnd';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

function ActionRow({ action, ...props }) {
  return (
    <ListRow
      isDisabled={action.isPending}
      trailing={action.isPending ? <Spinner /> : null}
      onPress={action.confirmAction}
      {...props}
    />
  );
}

function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, isSignedIn, isRooted } = useSession();
  const signOut = useSignOut();
  const deletion = useLocalDataDeletion();

  return (
    <Section variant="overline" title={t('profile.account')}>
      <ErrorNotice error={signOut.error ?? deletion.error} />
      <CardList>
        {isSignedIn && (
          <ListRow
            icon={KeyRound}
            tone="neutral"
            title={t('profile.changePassword.label')}
            subtitle={t('profile.changePassword.hint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon={Download}
          tone="neutral"
          title={t('profile.export.label')}
          subtitle={t('profile.export.hint')}
          onPress={() => navigation.navigate('DataExport')}
        />
        {account && !isRooted && (
          <ActionRow
            action={signOut}
            icon={LogOut}
            tone="neutral"
            title={t('profile.signOut.label')}
          />
        )}
        <ActionRow
          action={deletion}
          icon={Trash}
          tone="danger"
          title={t('profile.deleteData.label')}
          titleProps={{ color: '$danger' }}
        />
        {isSignedIn && (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('profile.deleteAccount.label')}
            titleProps={{ color: '$danger' }}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </CardList>
    </Section>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { version } = useServices().adapters.config;
  const { account, isSignedIn } = useSession();
  const { isEnabled: isSyncEnabled } = useSyncState();
  const biometrics = useBiometrics();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Profile')} />
      {isSignedIn ? (
        <>
          <Touchable onPress={() => navigation.navigate('Contract')}>
            <ContractCard account={account} hasChevron />
          </Touchable>
          <MailboxSettingsSection />
        </>
      ) : (
        <SessionNotice />
      )}
      <Section variant="overline" title={t('profile.thisPhone')}>
        <CardList>
          {isSignedIn && <SyncSettingsRow />}
          {isSyncEnabled && <DeviceNameRow />}
          <ListRow
            icon={Bell}
            tone="info"
            title={t('mailbox.notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={biometrics.icon}
            tone="info"
            title={t('profile.security.title')}
            onPress={() => navigation.navigate('Security')}
          />
          <ListRow
            icon={Languages}
            tone="info"
            title={t('profile.appearance.title')}
            onPress={() => navigation.navigate('Appearance')}
          />
          <ListRow
            icon={ShieldCheck}
            tone="info"
            title={t('profile.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </CardList>
      </Section>
      <Section variant="overline" title={t('profile.help')}>
        <CardList>
          <ListRow
            icon={CircleQuestionMark}
            tone="warning"
            title={t('help.faq.link')}
            onPress={() => navigation.navigate('Faq')}
          />
          <ListRow
            icon={Headset}
            tone="warning"
            title={t('help.support.link')}
            onPress={() => navigation.navigate('Support')}
          />
          <ListRow
            icon={Scale}
            tone="warning"
            title={t('profile.legal.title')}
            subtitle={t('profile.legal.hint')}
            onPress={() => navigation.navigate('Legal')}
          />
        </CardList>
      </Section>
      <AccountSection />
      <Text variant="small" textAlign="center">
        {t('profile.version', { version })}
      </Text>
    </Screen>
  );
}
