import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { getFullName } from '../../domain/getFullName';

export function ContractCard({ account, hasChevron = false }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="overline" color="$onHeroMuted" marginBottom="$lg">
        {t(`profile.contract.types.${account.contractType}`)}
      </Text>
      <Text variant="heading" color="$onHero">
        {getFullName(account)}
      </Text>
      <Row gap="$xs">
        <Text variant="caption" color="$onHeroMuted" letterSpacing={1} flexShrink={1}>
          {account.policyNumber}
        </Text>
        {hasChevron && <Icon icon={ChevronRight} color="$onHeroMuted" size={16} />}
      </Row>
    </HeroCard>
  );
}
