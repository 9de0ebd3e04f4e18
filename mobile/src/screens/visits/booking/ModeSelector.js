import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { zVisitMode } from '../../../api/generated/schemas';
import { Center, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

export function ModeSelector({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('visits.time.modeLabel')}
      flexWrap="wrap"
      padding={3}
      borderRadius="$button"
      backgroundColor="$surfaceMuted"
    >
      {zVisitMode.options.map((mode) => {
        const isSelected = mode === value;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(mode)}
          >
            <Center
              minHeight="$target"
              paddingHorizontal="$sm"
              borderRadius="$input"
              borderWidth={1}
              borderColor={isSelected ? '$inputBorder' : 'transparent'}
              backgroundColor={isSelected ? '$surface' : 'transparent'}
            >
              <Text variant="bodyStrong" color={isSelected ? '$text' : '$textMuted'}>
                {t(`visits.mode.${mode}`)}
              </Text>
            </Center>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, minWidth: '49%' } });
