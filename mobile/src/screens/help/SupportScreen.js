import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { useExternalLink } from './useExternalLink';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useServices } from '../../hooks/useServices';

const EMERGENCY_NUMBERS = ['112', '116117'];

/** The optional parameter `reference` names the submission or statement that the question is about. */
export function SupportScreen({ route }) {
  const reference = route.params?.reference;
  const { t } = useTranslation();
  const { supportPhone, supportEmail, postalAddress, version } = useServices().adapters.config;
  const { openLink, copyNotice } = useExternalLink();
  const subject = encodeURIComponent(
    reference
      ? t('help.support.referenceSubject', { reference })
      : t('help.support.emailSubject', { version }),
  );

  const callNumber = (number) => openLink(`tel:${number.replace(/[^+\d]/g, '')}`, number);

  return (
    <Screen header={<ScreenHeader />}>
      <TranslatedHeadline textKey="help.support" />
      {reference ? (
        <CardList>
          <DetailRow label={t('help.support.reference')} value={reference} />
        </CardList>
      ) : null}
      <CardList>
        <ListRow
          icon={Phone}
          title={t('help.support.call')}
          subtitle={supportPhone}
          onPress={() => callNumber(supportPhone)}
        />
        <ListRow
          icon={Mail}
          title={t('help.support.email')}
          subtitle={supportEmail}
          onPress={() => openLink(`mailto:${supportEmail}?subject=${subject}`, supportEmail)}
        />
        <ListRow
          icon={Mailbox}
          tone="neutral"
          title={t('help.support.post')}
          subtitle={postalAddress.join('\n')}
        />
      </CardList>
      {copyNotice}
      <Text variant="caption">{t('help.support.safetyHint')}</Text>
      <Notice
        tone="accent"
        icon={Siren}
        title={t('help.support.emergency')}
        message={t('help.support.emergencyHint')}
        actions={EMERGENCY_NUMBERS.map((number) => ({
          label: t('help.support.callNumber', { number }),
          onPress: () => callNumber(number),
        }))}
      />
    </Screen>
  );
}
