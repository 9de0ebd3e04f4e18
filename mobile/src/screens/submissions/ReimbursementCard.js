import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

export function ReimbursementCard({ reimbursement }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { invoicedCents, reimbursedCents, statementId } = reimbursement;
  const title = t('submissions.reimbursement.title');
  return (
    <HeroCard>
      <Text variant="overline" color="$onHeroMuted">
        {title}
      </Text>
      <Row alignItems="baseline" flexWrap="wrap" columnGap={10} marginTop="$xs" marginBottom="$sm">
        <Text variant="display" color="$onHero" maxFontSizeMultiplier={1.4}>
          {formatMoney(reimbursedCents)}
        </Text>
        <Text variant="caption" color="$onHeroMuted">
          {t('submissions.reimbursement.ofAmount', { amount: formatMoney(invoicedCents) })}
        </Text>
      </Row>
      <ProgressBar
        label={title}
        progress={invoicedCents > 0 ? reimbursedCents / invoicedCents : 0}
        color="$onHero"
        trackColor="$heroOverlay"
      />
      <Row marginTop="$card">
        <Button
          variant="heroMuted"
          icon={FileText}
          label={t('submissions.reimbursement.openStatement')}
          onPress={() => navigation.navigate('Statement', { id: statementId })}
        />
      </Row>
    </HeroCard>
  );
}
