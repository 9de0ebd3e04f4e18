import { useSelector } from '@tanstack/react-form';
import Truck from 'lucide-react-native/icons/truck';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RedemptionHeadline } from './RedemptionHeadline';
import { useRedemption } from './useRedemption';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FooterNote } from '../../../components/FooterNote';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { getFullName } from '../../../domain/getFullName';
import { deliveryAddressSchema } from '../../../domain/visits/schemas';
import { useSession } from '../../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';

const FIELDS = [
  { name: 'name', autoComplete: 'name' },
  { name: 'street', autoComplete: 'address-line1' },
  { name: 'postcode', autoComplete: 'postal-code', inputMode: 'numeric' },
  { name: 'city', textContentType: 'addressCity' },
];

export function DeliveryScreen({ route }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const { street, postcode, city } = account;
  const inputRefs = useRef([]);
  const { redeemPrescription, isPending, error } = useRedemption(route.params.id, {
    onBeforeNavigate: () => disableGuard(),
  });
  const form = useSchemaForm({
    schema: deliveryAddressSchema,
    defaultValues: { name: getFullName(account), street, postcode, city },
    onSubmit: (deliveryAddress) => redeemPrescription({ method: 'delivery', deliveryAddress }),
  });
  const isEdited = useSelector(form.store, (state) => !state.isDefaultValue);
  const disableGuard = useUnsavedChangesGuard(isEdited);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <form.SubmitButton
        variant="accent"
        icon={Truck}
        label={t('visits.delivery.submit')}
        isBusy={isPending}
      />
      <FooterNote>{t('visits.prescription.bindingNote')}</FooterNote>
    </>
  );

  return (
    <form.AppForm>
      <Screen header={<ScreenHeader title={t('visits.delivery.header')} />} footer={footer}>
        <RedemptionHeadline
          prescriptionId={route.params.id}
          title={t('visits.delivery.title')}
          accent={t('visits.delivery.titleAccent')}
        />
        {FIELDS.map(({ name, ...inputProps }, index) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.TextField
                ref={(input) => {
                  inputRefs.current[index] = input;
                }}
                label={t(`visits.delivery.${name}`)}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType={index === FIELDS.length - 1 ? 'done' : 'next'}
                onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
                {...inputProps}
              />
            )}
          </form.AppField>
        ))}
        <Text variant="caption">{t('visits.delivery.addressNote')}</Text>
      </Screen>
    </form.AppForm>
  );
}
