import { useNavigation } from '@react-navigation/native';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';

import { DoctorCard } from './DoctorCard';
import { SymptomsRow } from './SymptomsRow';
import { VisitVideo } from './VisitVideo';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinLabels } from '../../../utils/joinLabels';
import { getCallMinutes, getVisitTime } from '../../../utils/visits';
import { EmergencyNumbers } from '../EmergencyNumbers';
import { PrescriptionActions } from '../prescriptions/PrescriptionActions';
import { PrescriptionRow } from '../prescriptions/PrescriptionRow';

function SummaryHeadline({ visit }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const title = t(`visits.summary.${visit.status}.title`);
  const accent = t(`visits.summary.${visit.status}.accent`);
  const duration =
    visit.startedAt &&
    visit.endedAt &&
    t('visits.summary.duration', { count: getCallMinutes(visit) });
  useAnnouncement(`${title} ${accent}`);
  return (
    <Headline
      overline={joinLabels(formatShortDate(getVisitTime(visit)), duration)}
      title={title}
      accent={accent}
    />
  );
}

export function VisitSummary({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prescriptions, media } = visit;
  const isReferral = visit.status === 'referredInPerson';

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.summary.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <SummaryHeadline visit={visit} />
      {isReferral && (
        <Notice
          tone="warning"
          icon={Hospital}
          title={t('visits.summary.referralTitle')}
          message={t('visits.summary.referralMessage')}
        />
      )}
      <DoctorCard visit={visit} />
      {isReferral && <EmergencyNumbers />}
      {prescriptions.length > 0 && (
        <Section title={t('visits.summary.prescriptions', { count: prescriptions.length })}>
          {prescriptions.map((prescription) => (
            <PrescriptionActions key={prescription.id} prescription={prescription}>
              <PrescriptionRow prescription={prescription} />
            </PrescriptionActions>
          ))}
        </Section>
      )}
      {media.length > 0 && (
        <Section title={t('visits.summary.media')}>
          {media.map(({ url, title }) => (
            <VisitVideo key={url} url={url} title={title} />
          ))}
        </Section>
      )}
      <CardList>
        <SymptomsRow symptoms={visit.symptoms} />
      </CardList>
    </Screen>
  );
}
