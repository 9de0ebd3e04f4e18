import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RedemptionHeadline } from './RedemptionHeadline';
import { useRedemption } from './useRedemption';
import { zPharmacySearchRequest } from '../../../api/generated/schemas';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FooterNote } from '../../../components/FooterNote';
import { RadioRow } from '../../../components/RadioRow';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { normalizeInput } from '../../../domain/normalizeInput';
import { formatStreetAddress } from '../../../domain/visits/prescriptions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSession } from '../../../hooks/useSession';
import { usePharmacySearch } from '../../../hooks/visits/usePrescriptions';
import { QueryListScreen } from '../QueryListScreen';

export function PharmacyPickerScreen({ route }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const [searchText, setSearchText] = useState(account.city);
  const [pharmacyId, setPharmacyId] = useState(null);
  const query = usePharmacySearch(useDebouncedValue(normalizeInput(searchText)));
  const { redeemPrescription, clearError, isPending, error } = useRedemption(route.params.id);
  const selectedPharmacy = query.data?.find(({ id }) => id === pharmacyId);

  function selectPharmacy({ id }) {
    Keyboard.dismiss();
    clearError();
    setPharmacyId(id);
  }

  const footer = selectedPharmacy && (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="accent"
        label={t('visits.pharmacy.submit', { name: selectedPharmacy.name })}
        isBusy={isPending}
        onPress={() => redeemPrescription({ method: 'pharmacy', pharmacyId })}
      />
      <FooterNote>{t('visits.prescription.bindingNote')}</FooterNote>
    </>
  );

  return (
    <QueryListScreen
      header={<ScreenHeader title={t('visits.pharmacy.header')} />}
      query={query}
      footer={footer}
      listHeader={
        <>
          <RedemptionHeadline
            prescriptionId={route.params.id}
            title={t('visits.pharmacy.title')}
            accent={t('visits.pharmacy.titleAccent')}
          />
          <SearchField
            label={t('visits.pharmacy.search')}
            value={searchText}
            maxLength={zPharmacySearchRequest.shape.query.maxLength}
            onChangeText={setSearchText}
          />
        </>
      }
      renderRow={(pharmacy) => (
        <RadioRow
          icon={Store}
          title={pharmacy.name}
          subtitle={formatStreetAddress(pharmacy)}
          isSelected={pharmacy === selectedPharmacy}
          isDisabled={isPending}
          onPress={() => selectPharmacy(pharmacy)}
        />
      )}
      emptyView={
        <EmptyView
          icon={Store}
          title={t('visits.pharmacy.emptyTitle')}
          message={t('visits.pharmacy.emptyMessage')}
          action={{ label: t('visits.pharmacy.showAll'), onPress: () => setSearchText('') }}
        />
      }
    />
  );
}
