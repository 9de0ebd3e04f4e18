import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { setFieldValues } from './setFieldValues';
import { useFormContext } from '../../../components/form/formContext';
import { Center, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FREQUENCIES, getFrequencyChanges } from '../../../domain/record/dosageForm';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';

function FrequencyTile({ label, isSelected, onPress }) {
  const sharedRowWidth = useIsCompactLayout() ? '50%' : '33.33%';
  const width = useHasLargeText() ? '100%' : sharedRowWidth;
  return (
    <Touchable role="radio" aria-checked={isSelected} style={{ width }} onPress={onPress}>
      <Center
        flexGrow={1}
        minHeight={50}
        margin="$xs"
        padding={isSelected ? 3 : 4}
        borderRadius="$input"
        borderWidth={isSelected ? 2 : 1}
        borderColor={isSelected ? '$brand' : '$border'}
        backgroundColor={isSelected ? '$brandMuted' : '$surface'}
      >
        <Text variant="captionStrong" textAlign="center" color={isSelected ? '$brand' : '$text'}>
          {label}
        </Text>
      </Center>
    </Touchable>
  );
}

export function FrequencyField({ initialValues }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const today = useToday();
  const selectedFrequency = useSelector(form.store, (state) => state.values.frequency);

  function chooseFrequency(frequency) {
    if (frequency === selectedFrequency) return;
    const context = { initialFields: initialValues, today };
    setFieldValues(form, getFrequencyChanges(form.state.values, frequency, context));
  }

  return (
    <Row
      role="radiogroup"
      aria-label={t('medicines.editor.frequency.label')}
      flexWrap="wrap"
      alignItems="stretch"
      margin={-4}
    >
      {FREQUENCIES.map((frequency) => (
        <FrequencyTile
          key={frequency}
          label={t(`medicines.frequencies.${frequency}`)}
          isSelected={frequency === selectedFrequency}
          onPress={() => chooseFrequency(frequency)}
        />
      ))}
    </Row>
  );
}
