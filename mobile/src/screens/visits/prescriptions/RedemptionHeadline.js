import { useTranslation } from 'react-i18next';

import { Headline } from '../../../components/Headline';
import { usePrescription } from '../../../hooks/queries/usePrescriptions';
import { getPrescriptionTitle } from '../../../utils/visits';

/** A `Headline` whose overline names the prescription that is being redeemed. */
export function RedemptionHeadline({ prescriptionId, ...props }) {
  const { t } = useTranslation();
  const { data: prescription } = usePrescription(prescriptionId);
  return (
    <Headline
      overline={prescription ? getPrescriptionTitle(prescription) : t('visits.prescription.title')}
      {...props}
    />
  );
}
