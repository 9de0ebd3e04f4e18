import { useTranslation } from 'react-i18next';

import { listCoInsuredPersons } from '../../domain/record/coverage';
import { useSession } from '../useSession';

/**
 * Returns a function that formats the `patient` of a visit or prescription as "For Mila". It
 * returns null for a policyholder who is alone on the contract.
 */
export function usePatientLabel() {
  const { t } = useTranslation();
  const { account } = useSession();
  return (patient) =>
    patient || listCoInsuredPersons(account).length > 0
      ? t('visits.patient.label', { name: (patient ?? account).givenName })
      : null;
}
