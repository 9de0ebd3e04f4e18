import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { MAX_DEVICE_NAME_LENGTH, deviceNameSchema } from '../../domain/record/deviceName';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useServices } from '../../hooks/useServices';

export function DeviceNameScreen({ navigation }) {
  const { t } = useTranslation();
  const { deviceName } = useServices();
  const saving = useMutation({ mutationFn: (name) => deviceName.saveName(name) });
  const form = useSchemaForm({
    schema: deviceNameSchema,
    defaultValues: { name: deviceName.getName() },
    onSubmit: ({ name }) => !saving.isPending && saving.mutate(name, { onSuccess: handleSuccess }),
  });
  const disableGuard = useFormGuard(form);

  function handleSuccess() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <form.AppForm>
      <Screen
        header={<ScreenHeader />}
        footer={<form.SubmitButton label={t('common.save')} isBusy={saving.isPending} />}
      >
        <TranslatedHeadline textKey="profile.deviceName" />
        <ErrorNotice error={saving.error} />
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('profile.deviceName.label')}
              hint={t('profile.deviceName.hint')}
              characterLimit={MAX_DEVICE_NAME_LENGTH}
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              onSubmitEditing={() => form.handleSubmit()}
            />
          )}
        </form.AppField>
        <Notice icon={Lock} message={t('profile.deviceName.privacy')} />
      </Screen>
    </form.AppForm>
  );
}
