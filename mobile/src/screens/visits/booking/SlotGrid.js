import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Center, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';

export function SlotGrid({ slots, value, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('visits.time.slotsLabel')} flexWrap="wrap" margin={-4}>
      {slots.map((slot) => {
        const isSelected = slot === value;
        return (
          <Touchable
            key={slot}
            role="radio"
            aria-checked={isSelected}
            style={styles.cell}
            onPress={() => onChange(slot)}
          >
            <Center
              minHeight={50}
              paddingHorizontal="$md"
              borderRadius="$button"
              borderWidth={isSelected ? 2 : 1}
              borderColor={isSelected ? '$brand' : '$border'}
              backgroundColor={isSelected ? '$brandMuted' : '$surface'}
            >
              <Text variant="bodyStrong" color={isSelected ? '$brand' : '$text'}>
                {formatTime(slot)}
              </Text>
            </Center>
          </Touchable>
        );
      })}
    </Row>
  );
}

// Three columns, or fewer when large text needs the width.
const styles = StyleSheet.create({ cell: { minWidth: '33.3%', padding: 4 } });
