import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Why the insurer paid less, if it said so, and a way to ask support about `reference`. */
export function InsurerReason({ reason, reference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column
      paddingHorizontal="$md"
      paddingTop="$md"
      borderRadius="$input"
      backgroundColor="$background"
    >
      <Text variant="caption" color={reason ? '$text' : '$textMuted'}>
        {reason ?? t('mailbox.reason.none')}
      </Text>
      <Touchable onPress={() => navigation.navigate('Support', { reference })}>
        <Column minHeight="$target" justifyContent="center">
          <Text variant="captionStrong" color="$brand">
            {t('mailbox.reason.ask')}
          </Text>
        </Column>
      </Touchable>
    </Column>
  );
}
