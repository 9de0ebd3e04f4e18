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
import { useSession } from '../../../hooks/useSession';

const COMMON_SYMPTOMS = ['cough', 'soreThroat', 'fever', 'headache', 'nausea', 'rash', 'backPain'];

function SymptomSuggestions({ text, onChange }) {
  const { t } = useTranslation();
  const commonSymptoms = COMMON_SYMPTOMS.map((name) => t(`visits.symptoms.common.${name}`));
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
  const { form, consentRequest } = booking;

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
        <Headline title={t('visits.symptoms.title')} accent={t('visits.symptoms.titleAccent')} />
        <form.AppField name="symptoms">
          {(field) => (
            <>
              <field.TextField
                label={t('visits.symptoms.label')}
                hint={t('visits.symptoms.hint')}
                characterLimit={MAX_SYMPTOMS_LENGTH}
                multiline
              />
              <SymptomSuggestions text={field.state.value} onChange={field.handleChange} />
            </>
          )}
        </form.AppField>
        <Notice
          tone="info"
          icon={UserRound}
          title={t('visits.symptoms.patient', { name: getFullName(account) })}
          message={t('visits.symptoms.patientMessage')}
        />
      </Screen>
      {consentRequest && isFocused && (
        <BookingConsent booking={booking} onSlotUnavailable={() => navigation.popTo('VisitTime')} />
      )}
    </form.AppForm>
  );
}
