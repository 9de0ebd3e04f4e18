import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ContractCard } from './ContractCard';
import { SettingsScreen } from './SettingsScreen';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useRecoveryActions } from '../auth/useRecoveryActions';

export function ContractScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const { supportAction } = useRecoveryActions();
  return (
    <SettingsScreen title={t('profile.contract.title')}>
      <ContractCard account={account} />
      <CardList>
        <DetailRow label={t('auth.userId')} value={account.userId} />
        <DetailRow label={t('auth.register.birthDate')} value={formatDate(account.birthDate)} />
        <DetailRow
          label={t('profile.contract.address')}
          value={`${account.street}\n${account.postcode} ${account.city}`}
        />
        <DetailRow
          label={t('profile.contract.visits')}
          value={t(
            account.telemedEligible ? 'profile.contract.included' : 'profile.contract.notIncluded',
          )}
        />
      </CardList>
      <Notice
        tone="info"
        icon={Info}
        message={t('profile.contract.changeHint')}
        actions={[supportAction]}
      />
    </SettingsScreen>
  );
}
