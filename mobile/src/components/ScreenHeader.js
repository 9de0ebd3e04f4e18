import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

function StepIndicator({ step, stepCount }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.step', { step, stepCount })}>
      <Row gap={6} paddingHorizontal="$screen" paddingTop={6} paddingBottom="$card">
        {Array.from({ length: stepCount }, (_, index) => (
          <Column
            key={index}
            flex={1}
            height={3}
            borderRadius="$round"
            backgroundColor={index < step ? '$brand' : '$border'}
          />
        ))}
      </Row>
    </View>
  );
}

/** The bar of a stack screen. `navigationType` is 'back', 'close' or 'minimize'; `step` starts at 1. */
export function ScreenHeader({
  navigationType = 'back',
  onNavigate,
  title,
  actions,
  step,
  stepCount,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <Row minHeight={52} paddingHorizontal={6} paddingTop="$xs">
        <IconButton
          icon={NAVIGATION_ICONS[navigationType]}
          label={t(`common.${navigationType}`)}
          onPress={onNavigate ?? navigation.goBack}
        />
        <Text
          variant="bodyStrong"
          flex={1}
          textAlign="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Row minWidth="$target">{actions}</Row>
      </Row>
      {step ? <StepIndicator step={step} stepCount={stepCount} /> : null}
    </Column>
  );
}
