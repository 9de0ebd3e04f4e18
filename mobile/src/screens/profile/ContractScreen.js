import CalendarX from 'lucide-react-native/icons/calendar-x';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ContractCard } from './ContractCard';
import { InsuredPeople } from './InsuredPeople';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { SettingsScreen } from '../../components/SettingsScreen';
import { hasCoverEnded } from '../../domain/access/contracts';
import { useRecoveryActions } from '../../hooks/access/useRecoveryActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';

export function ContractScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const { supportAction } = useRecoveryActions();
  const changeAction = {
    label: t('changeNotice.open'),
    onPress: () => navigation.navigate('ChangeNotice'),
  };
  const hasEnded = hasCoverEnded(account, new Date());
  return (
    <SettingsScreen title={t('profile.contract.title')}>
      <ContractCard account={account} />
      {hasEnded && (
        <Notice
          tone="warning"
          icon={CalendarX}
          title={t('auth.cover.ended', { date: formatDate(account.endsOn) })}
          message={t('auth.cover.endedHint')}
        />
      )}
      <CardList>
        {account.endsOn && !hasEnded && (
          <DetailRow label={t('auth.cover.endsOn')} value={formatDate(account.endsOn)} />
        )}
        <DetailRow label={t('auth.userId')} value={account.userId} />
        <DetailRow label={t('auth.register.birthDate')} value={formatDate(account.birthDate)} />
        <DetailRow
          label={t('profile.contract.address')}
          value={`${account.street}\n${account.postcode} ${account.city}`}
        />
        {!hasEnded && (
          <DetailRow
            label={t('profile.contract.visits')}
            value={t(
              account.telemedEligible
                ? 'profile.contract.included'
                : 'profile.contract.notIncluded',
            )}
          />
        )}
      </CardList>
      <InsuredPeople account={account} />
      <Notice
        tone="info"
        icon={Info}
        message={t('profile.contract.changeHint')}
        actions={[changeAction, supportAction]}
      />
    </SettingsScreen>
  );
}
