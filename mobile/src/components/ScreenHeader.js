import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ScrolledTitleContext } from '../hooks/useScreenTitle';

const NAVIGATION_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

const TITLE_PROPS = { variant: 'bodyStrong', textAlign: 'center', maxFontSizeMultiplier: 1.4 };
// Two lines hold this many characters at 320 dp and the largest scale.
const MAX_FITTING_TITLE_LENGTH = 32;

/** Without a `title`, shows the scrolled screen's. A long one, such as a file name, expands on a tap. */
function HeaderTitle({ title }) {
  const scrolledTitle = useContext(ScrolledTitleContext);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!title) {
    return scrolledTitle ? (
      <Text {...TITLE_PROPS} aria-hidden numberOfLines={1}>
        {scrolledTitle}
      </Text>
    ) : null;
  }
  if (title.length <= MAX_FITTING_TITLE_LENGTH) return <Text {...TITLE_PROPS}>{title}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Column minHeight="$target" justifyContent="center">
        <Text {...TITLE_PROPS} numberOfLines={isExpanded ? undefined : 2}>
          {title}
        </Text>
      </Column>
    </Touchable>
  );
}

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
        <Column flex={1}>
          <HeaderTitle title={title} />
        </Column>
        <Row minWidth="$target">{actions}</Row>
      </Row>
      {step ? <StepIndicator step={step} stepCount={stepCount} /> : null}
    </Column>
  );
}
