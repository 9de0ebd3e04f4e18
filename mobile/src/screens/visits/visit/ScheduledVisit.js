import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallChecklist } from './CallChecklist';
import { CancelVisitButton } from './CancelVisitButton';
import { DoctorCard } from './DoctorCard';
import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinLabels } from '../../../utils/joinLabels';

export function ScheduledVisit({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern, formatShortDate, formatTime } = useFormatters();
  const { slotAt } = visit;

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <Headline
        overline={joinLabels(formatPattern(slotAt, 'EEEE'), formatShortDate(slotAt))}
        title={t('visits.scheduled.title')}
        accent={t('visits.scheduled.titleAccent', { time: formatTime(slotAt) })}
        subtitle={t('visits.scheduled.subtitle')}
      />
      <DoctorCard visit={visit} />
      <Section title={t('visits.scheduled.checklist')}>
        <CallChecklist symptoms={visit.symptoms} hasReminder />
      </Section>
      <CancelVisitButton visit={visit} />
    </Screen>
  );
}
