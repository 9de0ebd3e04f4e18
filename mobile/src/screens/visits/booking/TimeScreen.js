import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { SlotPicker } from './SlotPicker';
import { zVisitMode } from '../../../api/generated/schemas';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Headline } from '../../../components/Headline';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useSession } from '../../../hooks/useSession';
import { EmergencyNumbers } from '../EmergencyNumbers';

function PatientSelector({ booking: { children, patient, selectPatient } }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const label = t('visits.patient.question');
  const options = [
    { value: null, label: t('visits.patient.self', { name: account.givenName }) },
    ...children.map(({ id, givenName }) => ({ value: id, label: givenName })),
  ];
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={options}
        value={patient?.id ?? null}
        onChange={selectPatient}
      />
    </FieldFrame>
  );
}

function RestoredSymptomsNotice({ booking: { form, restoredSymptoms } }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon={NotebookPen}
      title={t('visits.symptoms.restored')}
      actions={[{ label: t('common.discard'), onPress: () => form.setFieldValue('symptoms', '') }]}
    >
      <Text variant="caption" color="$text" numberOfLines={2}>
        {restoredSymptoms}
      </Text>
    </Notice>
  );
}

function HistoryLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row flexWrap="wrap" justifyContent="space-evenly" columnGap="$lg" marginVertical={-4}>
      <Button
        variant="link"
        icon={History}
        label={t('visits.past.link')}
        onPress={() => navigation.navigate('PastVisits')}
      />
      <Button
        variant="link"
        icon={Pill}
        label={t('visits.prescriptions.title')}
        onPress={() => navigation.navigate('Prescriptions')}
      />
    </Row>
  );
}

function ScopeNotice() {
  const { t } = useTranslation();
  return (
    <Column gap={10}>
      <Row alignItems="flex-start" gap={10}>
        <Icon icon={Info} color="$textMuted" size={18} />
        <Text variant="caption" flex={1}>
          {t('visits.time.scope')}
        </Text>
      </Row>
      <EmergencyNumbers />
    </Column>
  );
}

function ContinueButton({ booking, onPress }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { mode, selectedSlot, competingVisit, openVisit } = booking;

  if (competingVisit) {
    return (
      <Button label={t('visits.time.returnToVisit')} onPress={() => openVisit(competingVisit.id)} />
    );
  }
  if (mode === 'now') return <Button label={t('common.continue')} onPress={onPress} />;
  if (!selectedSlot) return <Button label={t('common.chooseTime')} isDisabled />;
  const slot = formatPattern(selectedSlot, 'ccc HH:mm');
  return <Button label={t('visits.time.continueWithSlot', { slot })} onPress={onPress} />;
}

export function TimeScreen({ navigation, booking }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      header={
        <ScreenHeader navigationType="close" title={t('visits.title')} step={1} stepCount={3} />
      }
      footer={
        <>
          <ContinueButton booking={booking} onPress={() => navigation.navigate('VisitSymptoms')} />
          {!hasLargeText && <HistoryLinks />}
        </>
      }
    >
      <Headline title={t('visits.time.title')} accent={t('visits.time.titleAccent')} />
      <Notice
        icon={ShieldCheck}
        title={t('visits.time.eligibility')}
        message={t('visits.time.reimbursement')}
      />
      {booking.children.length > 0 && <PatientSelector booking={booking} />}
      {booking.restoredSymptoms !== '' && <RestoredSymptomsNotice booking={booking} />}
      {booking.competingVisit?.pendingRequest && (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('visits.home.pending.title')}
          message={t('visits.home.pending.subtitle')}
        />
      )}
      <SegmentedControl
        role="radiogroup"
        label={t('visits.time.modeLabel')}
        options={zVisitMode.options.map((value) => ({ value, label: t(`visits.mode.${value}`) }))}
        value={booking.mode}
        onChange={booking.setMode}
      />
      {booking.mode === 'scheduled' ? (
        <SlotPicker
          patient={booking.patient}
          value={booking.selectedSlot}
          error={booking.slotError}
          onChange={booking.setSelectedSlot}
        />
      ) : (
        <>
          <OfflineNotice message={t('visits.time.offline')} />
          <CardList>
            <ListRow
              icon={Clock}
              tone="info"
              title={t('visits.time.nextDoctor')}
              subtitle={t('visits.time.availability')}
            />
          </CardList>
        </>
      )}
      <ScopeNotice />
      {hasLargeText && <HistoryLinks />}
    </Screen>
  );
}
