import { useIsFocused } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { BookingConsent } from './BookingConsent';
import { Chip } from '../../../components/Chip';
import { FooterNote } from '../../../components/FooterNote';
import { Headline } from '../../../components/Headline';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getFullName } from '../../../domain/getFullName';
import { appendSymptom, listUnmentionedSymptoms } from '../../../domain/visits/booking';
import { MAX_SYMPTOMS_LENGTH } from '../../../domain/visits/schemas';
import { getPatientTextOptions } from '../../../domain/visits/visits';
import { useSession } from '../../../hooks/useSession';

const COMMON_SYMPTOMS = ['cough', 'soreThroat', 'fever', 'headache', 'nausea', 'rash', 'backPain'];
const CHILD_SYMPTOMS = ['fever', 'cough', 'soreThroat', 'earache', 'vomiting', 'diarrhoea', 'rash'];

function SymptomSuggestions({ names, text, onChange }) {
  const { t } = useTranslation();
  const commonSymptoms = names.map((name) => t(`visits.symptoms.common.${name}`));
  return (
    <Row flexWrap="wrap" columnGap="$sm">
      {listUnmentionedSymptoms(commonSymptoms, text).map((symptom) => (
        <Chip
          key={symptom}
          text={`+ ${symptom}`}
          label={t('visits.symptoms.add', { symptom })}
          onPress={() => onChange(appendSymptom(text, symptom))}
        />
      ))}
    </Row>
  );
}

export function SymptomsScreen({ navigation, booking }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const isFocused = useIsFocused();
  const { form, consentRequest, patient } = booking;
  const textOptions = getPatientTextOptions(patient);

  return (
    <form.AppForm>
      <Screen
        header={
          <ScreenHeader title={t('visits.title')} step={consentRequest ? 3 : 2} stepCount={3} />
        }
        footer={
          <>
            <form.SubmitButton label={t('visits.symptoms.submit')} />
            <FooterNote>{t('visits.symptoms.footerNote')}</FooterNote>
          </>
        }
      >
        <Headline
          title={t('visits.symptoms.title', textOptions)}
          accent={t('visits.symptoms.titleAccent', textOptions)}
        />
        <form.AppField name="symptoms">
          {(field) => (
            <>
              <field.TextField
                label={t('visits.symptoms.label', textOptions)}
                hint={t('visits.symptoms.hint', textOptions)}
                characterLimit={MAX_SYMPTOMS_LENGTH}
                multiline
              />
              <SymptomSuggestions
                names={patient ? CHILD_SYMPTOMS : COMMON_SYMPTOMS}
                text={field.state.value}
                onChange={field.handleChange}
              />
            </>
          )}
        </form.AppField>
        <Notice
          tone="info"
          icon={UserRound}
          title={t('visits.symptoms.patient', { name: getFullName(patient ?? account) })}
          message={t('visits.symptoms.patientMessage', textOptions)}
        />
      </Screen>
      {consentRequest && isFocused && (
        <BookingConsent booking={booking} onSlotUnavailable={() => navigation.popTo('VisitTime')} />
      )}
    </form.AppForm>
  );
}
