import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { PendingAgenda } from './PendingAgenda';
import { describeStock } from '../../domain/reminders/describeStock';
import { findSupply } from '../../domain/reminders/stock';
import { isStockLow } from '../../domain/reminders/stockForecast';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { useStock } from '../../hooks/reminders/useStock';
import { Button } from '../Button';
import { Card, CardList } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The bar is full after the latest count or pack, unless more than that is left. */
function StockBar({ stock: { count, packs, remainingQuantity, forecast }, today }) {
  const { t } = useTranslation();
  const fullQuantity = Math.max((packs.at(-1) ?? count).value.quantity, remainingQuantity);
  return (
    <ProgressBar
      label={t('stock.title')}
      progress={fullQuantity > 0 ? remainingQuantity / fullQuantity : 0}
      color={isStockLow(forecast, today) ? '$warning' : '$brand'}
    />
  );
}

/** Without a stock, it offers to start one if that `isOffered`. */
export function StockCard({ medicine: { id: medicineId }, isOffered }) {
  const navigation = useNavigation();
  const context = useTextContext();
  const { t, entries, today } = context;
  const { stock, isLoaded, ...loading } = useStock(medicineId);
  const openEditor = (type) => navigation.navigate('StockEditor', { medicineId, type });

  if (!findSupply(entries, medicineId)) {
    return (
      isOffered && (
        <CardList>
          <ListRow
            icon={Package}
            tone="neutral"
            title={t('stock.start.title')}
            subtitle={t('stock.start.subtitle')}
            onPress={() => openEditor('count')}
          />
        </CardList>
      )
    );
  }
  if (!isLoaded || !stock) return <PendingAgenda title={t('stock.title')} {...loading} />;

  const { title, caption } = describeStock(stock, context);
  const isKnown = stock.unknownAmount === null;
  const nextType = isKnown && stock.remainingQuantity >= 0 ? 'pack' : 'count';
  return (
    <Card paddingVertical="$xs">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md" minHeight="$target">
        <Text variant="heading" flexShrink={1} paddingVertical="$sm">
          {title}
        </Text>
        <Button
          variant="link"
          label={t(`stock.actions.${nextType}`)}
          onPress={() => openEditor(nextType)}
        />
      </Row>
      {isKnown && <StockBar stock={stock} today={today} />}
      <Touchable onPress={() => navigation.navigate('Stock', { medicineId })}>
        <Row gap="$sm" minHeight="$target" paddingVertical="$sm">
          <Text variant="caption" flex={1}>
            {caption ?? t('stock.details')}
          </Text>
          <Icon icon={ChevronRight} color="$textMuted" size={18} />
        </Row>
      </Touchable>
    </Card>
  );
}
