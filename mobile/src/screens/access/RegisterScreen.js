import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IdentifierField } from './IdentifierField';
import { AccessFormScreen } from '../../components/access/AccessFormScreen';
import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { registrationSchema } from '../../domain/access/schemas';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useFormGuard } from '../../hooks/useFormGuard';
import { useServices } from '../../hooks/useServices';
import { toCalendarDate } from '../../utils/dates';

const INITIAL_BIRTH_DATE = '1985-01-01';
// A postcode such as 6291 AB needs letters. Only iOS has a full keyboard that opens on its digits.
const POSTCODE_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'default',
});

/** Requests the letter. With the parameter `isRecovery`, it explains how access data is replaced. */
export function RegisterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { supportAction } = useRecoveryActions();
  const isRecovery = route.params?.isRecovery ?? false;
  const surnameRef = useRef(null);
  const registration = useMutation({ mutationFn: auth.requestLetter });
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { policyNumber: '', surname: '', birthDate: null, postcode: '' },
    onSubmit: (details) =>
      !registration.isPending && registration.mutate(details, { onSuccess: showLetter }),
  });
  const disableGuard = useFormGuard(form);

  function showLetter(letter) {
    disableGuard();
    navigation.popTo('Letter', letter);
  }

  return (
    <AccessFormScreen
      form={form}
      mutation={registration}
      textKey={isRecovery ? 'auth.recovery' : 'auth.register'}
      submitLabel={t('auth.register.submit')}
      errorActions={{
        contract_not_found: [supportAction],
        contract_ended: [supportAction],
        abroad_only: [supportAction],
        account_locked: [supportAction],
      }}
    >
      <form.AppField name="policyNumber">
        {() => (
          <IdentifierField
            label={t('auth.register.policyNumber')}
            hint={t('auth.register.policyNumberHint')}
            nextFieldRef={surnameRef}
          />
        )}
      </form.AppField>
      <form.AppField name="surname">
        {(field) => (
          <field.TextField
            ref={surnameRef}
            label={t('auth.register.surname')}
            autoCapitalize="words"
            autoComplete="family-name"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </form.AppField>
      <form.AppField name="birthDate">
        {(field) => (
          <field.DateField
            label={t('auth.register.birthDate')}
            initialDate={INITIAL_BIRTH_DATE}
            maximumDate={toCalendarDate(new Date())}
          />
        )}
      </form.AppField>
      <form.AppField name="postcode">
        {(field) => (
          <field.TextField
            label={t('auth.register.postcode')}
            keyboardType={POSTCODE_KEYBOARD_TYPE}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="postal-code"
            returnKeyType="done"
          />
        )}
      </form.AppField>
      {isRecovery && (
        <Button
          variant="link"
          label={t('auth.signIn.activate')}
          onPress={() => navigation.navigate('Activate', {}, { pop: true })}
        />
      )}
    </AccessFormScreen>
  );
}
