import { useTranslation } from 'react-i18next';

import { Headline } from '../../../components/Headline';
import { getPrescriptionTitle } from '../../../domain/visits/prescriptions';
import { usePrescription } from '../../../hooks/visits/usePrescriptions';

/** Names the prescription in the subtitle, because an uppercase overline turns "µg" into "MG". */
export function RedemptionHeadline({ prescriptionId, ...props }) {
  const { t } = useTranslation();
  const { data: prescription } = usePrescription(prescriptionId);
  return (
    <Headline
      subtitle={prescription ? getPrescriptionTitle(prescription) : t('visits.prescription.title')}
      {...props}
    />
  );
}
