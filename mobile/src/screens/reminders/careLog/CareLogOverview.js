import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CareChart } from './CareChart';
import { Button } from '../../../components/Button';
import { Card, CardList } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { AsNeededRow } from '../../../components/reminders/AsNeededRow';
import { AsNeededSheet } from '../../../components/reminders/AsNeededSheet';
import { Text } from '../../../components/Text';
import { useAsNeededMedicines, useCareLabels } from '../../../hooks/reminders/useCareLog';

const MEDICINE_TONES = ['brand', 'info', 'warning', 'neutral'];

function LatestTemperature({ personId, temperature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useCareLabels();
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap="$md" marginVertical={-6}>
      {temperature ? (
        <Row flexShrink={1} flexWrap="wrap" alignItems="baseline" columnGap="$sm">
          <Text variant="heading" fontSize={26} lineHeight={34}>
            {labels.formatCelsius(temperature.celsius)}
          </Text>
          <Text variant="caption">{labels.formatInstant(temperature.timestamp)}</Text>
        </Row>
      ) : (
        <Text variant="heading">{t('careLog.temperature.title')}</Text>
      )}
      <Button
        variant="link"
        icon={Thermometer}
        label={t('careLog.temperature.add')}
        aria-label={t('careLog.temperature.addLabel')}
        onPress={() => navigation.navigate('TemperatureEditor', { personId })}
      />
    </Row>
  );
}

function AsNeededMedicines({ personId, items, getTone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [medicineId, setMedicineId] = useState(null);
  return (
    <>
      <CardList>
        {items.map((item) => (
          <AsNeededRow
            key={item.medicine.id}
            asNeededMedicine={item}
            tone={getTone(item.medicine.id)}
            onPress={() => setMedicineId(item.medicine.id)}
          />
        ))}
        <Row>
          <Button
            variant="link"
            icon={Plus}
            label={t('careLog.asNeeded.addMedicine')}
            style={{ flexShrink: 1 }}
            onPress={() =>
              navigation.navigate('ScheduleEditor', { personId, frequency: 'asNeeded' })
            }
          />
        </Row>
      </CardList>
      {medicineId && <AsNeededSheet medicineId={medicineId} onClose={() => setMedicineId(null)} />}
    </>
  );
}

/** The chart of `events`. While the period `isCurrent`, it offers to add temperatures and doses. */
export function CareLogOverview({ personId, events, isCurrent }) {
  const { t } = useTranslation();
  const labels = useCareLabels();
  const items = useAsNeededMedicines(personId);
  const temperature = events.filter(({ kind }) => kind === 'temperature').at(-1);
  const medicineIds = [
    ...new Set([
      ...items.map(({ medicine }) => medicine.id),
      ...events.map(({ medicineId }) => medicineId).filter(Boolean),
    ]),
  ];
  const getTone = (id) => MEDICINE_TONES[medicineIds.indexOf(id) % MEDICINE_TONES.length];
  return (
    <>
      <Card gap="$sm">
        {isCurrent ? (
          <LatestTemperature personId={personId} temperature={temperature} />
        ) : (
          <Text variant="figure">{labels.summarizeEvents(events)}</Text>
        )}
        {events.length > 0 ? (
          <CareChart events={events} getTone={getTone} />
        ) : (
          <Text variant="caption">{t(`careLog.empty.${isCurrent ? 'current' : 'past'}`)}</Text>
        )}
      </Card>
      {isCurrent && <AsNeededMedicines personId={personId} items={items} getTone={getTone} />}
    </>
  );
}
