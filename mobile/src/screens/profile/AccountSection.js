import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useLocalDataDeletion, useSignOut } from '../../hooks/access/useSessionEnd';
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

export function AccountSection() {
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
      </CardList>
    </Section>
  );
}
