import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { zDeletionRequest } from '../../api/generated/schemas';
import { PasswordField } from '../../components/access/PasswordField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';

export function ConfirmAccountDeletionScreen({ route }) {
  const { t } = useTranslation();
  const { recordOption } = route.params;
  const shouldEraseLocalData = recordOption === 'erase';
  const deletion = useAccountDeletion();
  const form = useSchemaForm({
    schema: zDeletionRequest,
    defaultValues: { password: '' },
    onSubmit({ password }) {
      Keyboard.dismiss();
      if (!deletion.isPending) deletion.mutate({ password, shouldEraseLocalData });
    },
  });

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        footer={
          <form.SubmitButton
            variant="danger"
            label={t('profile.deleteAccount.confirmation.submit')}
            isBusy={deletion.isPending}
          />
        }
      >
        <TranslatedHeadline textKey="profile.deleteAccount.confirmation" />
        {deletion.error?.code === 'network_unreachable' ? (
          <Notice
            role="alert"
            tone="warning"
            icon={CircleAlert}
            message={t('profile.deleteAccount.confirmation.unknownOutcome')}
          />
        ) : (
          <ErrorNotice error={deletion.error} />
        )}
        <form.AppField name="password">
          {() => (
            <PasswordField label={t('auth.password')} onSubmitEditing={() => form.handleSubmit()} />
          )}
        </form.AppField>
        <Notice
          tone={shouldEraseLocalData ? 'danger' : 'brand'}
          icon={FolderHeart}
          message={t(`profile.deleteAccount.confirmation.${recordOption}`)}
        />
      </Screen>
    </form.AppForm>
  );
}
