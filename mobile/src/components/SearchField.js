import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { inputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useThemeColors } from '../hooks/useThemeColors';

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap={10} paddingLeft="$card" borderRadius="$input" backgroundColor="$surfaceMuted">
      <Icon icon={Search} color="$textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputStyles.input, { color: colors.text }]}
        {...props}
      />
      {value ? (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      ) : null}
    </Row>
  );
}
