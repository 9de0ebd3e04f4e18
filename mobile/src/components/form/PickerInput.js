import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame, InputFrame } from './FieldFrame';
import { useFieldError } from './useFieldError';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A field that looks like a text input and opens a picker. `onClear` adds a clear button. */
export function PickerInput({ label, hint, text, placeholder, icon, onPress, onClear }) {
  const { t } = useTranslation();
  const error = useFieldError();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="$xs">
        <Touchable
          label={`${label}: ${text || placeholder}`}
          style={styles.input}
          onPress={onPress}
        >
          <InputFrame isInvalid={Boolean(error)}>
            <Text flex={1} paddingVertical="$md" color={text ? '$text' : '$textMuted'}>
              {text || placeholder}
            </Text>
            <Icon icon={icon} />
          </InputFrame>
        </Touchable>
        {onClear && text ? (
          <IconButton icon={X} label={t('common.clearField', { label })} onPress={onClear} />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
