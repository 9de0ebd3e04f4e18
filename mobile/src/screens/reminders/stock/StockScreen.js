import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { UnavailableEntryScreen } from '../../../components/record/UnavailableEntryScreen';
import { PendingAgenda } from '../../../components/reminders/PendingAgenda';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { describeName } from '../../../domain/record/alternatives';
import { describeStock, formatQuantity } from '../../../domain/reminders/describeStock';
import { useLoadedEntry } from '../../../hooks/record/useRecord';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useStock } from '../../../hooks/reminders/useStock';
import { useConfirmedDeletion } from '../../../hooks/useConfirmedDeletion';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { joinLabels } from '../../../utils/joinLabels';

function SupplyRow({ entry: { id, value, versions } }) {
  const { t } = useTranslation();
  const { stock } = useServices();
  const { formatDateTime } = useFormatters();
  const { confirmDeletion } = useConfirmedDeletion({
    deleteEntry: () => stock.deletePack(id),
    successMessage: t('stock.packDeletion.done'),
    onDeleted() {},
  });
  const texts = {
    quantity: formatQuantity(value.quantity, value.unit, t),
    time: formatDateTime(value.recordedAt),
  };
  const deleteButton = value.type === 'pack' && (
    <IconButton
      icon={Trash}
      label={t('stock.packDeletion.action', texts)}
      onPress={() =>
        confirmDeletion({
          title: t('stock.packDeletion.title'),
          message: t('stock.packDeletion.message', texts),
        })
      }
    />
  );
  return (
    <ListRow
      title={t(`stock.rows.${value.type}`, texts)}
      subtitle={joinLabels(texts.time, versions[0].deviceName)}
      trailing={deleteButton}
    />
  );
}

function StockDetails({ stock, onDeleted }) {
  const context = useTextContext();
  const { t } = context;
  const services = useServices();
  const { title, caption } = describeStock(stock, context);
  const { count, packs, usedQuantity, unknownAmount } = stock;
  const { confirmDeletion, isPending } = useConfirmedDeletion({
    deleteEntry: () => services.stock.deleteStock(stock.medicineId),
    successMessage: t('stock.deletion.done'),
    onDeleted,
  });
  return (
    <>
      <Headline overline={t('stock.title')} title={title} subtitle={caption} />
      <CardList>
        {[count, ...packs].map((entry) => (
          <SupplyRow key={entry.id} entry={entry} />
        ))}
        {unknownAmount === null && (
          <ListRow
            title={t('stock.rows.used', {
              quantity: formatQuantity(usedQuantity, count.value.unit, t),
            })}
            subtitle={t('stock.rows.usedCaption')}
          />
        )}
      </CardList>
      <Text variant="caption">{t('stock.explanation')}</Text>
      <Button
        variant="dangerLink"
        label={t('stock.deletion.action')}
        isBusy={isPending}
        onPress={() =>
          confirmDeletion({
            title: t('stock.deletion.title'),
            message: t('stock.deletion.message'),
          })
        }
      />
    </>
  );
}

/** Shows how a medicine's stock is made up. */
export function StockScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { medicineId } = params;
  const medicine = useLoadedEntry('medicine', medicineId);
  const { stock, isLoaded, ...loading } = useStock(medicineId);
  if (!medicine) return <UnavailableEntryScreen />;

  const openEditor = (type) => navigation.navigate('StockEditor', { medicineId, type });
  const footer = (
    <>
      {stock && (
        <Button icon={Plus} label={t('stock.actions.pack')} onPress={() => openEditor('pack')} />
      )}
      <Button variant="link" label={t('stock.actions.count')} onPress={() => openEditor('count')} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={describeName(medicine, t)} />} footer={footer}>
      {!isLoaded && <PendingAgenda title={t('stock.title')} {...loading} />}
      {isLoaded && !stock && (
        <Headline title={t('stock.start.title')} subtitle={t('stock.start.subtitle')} />
      )}
      {isLoaded && stock && <StockDetails stock={stock} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
