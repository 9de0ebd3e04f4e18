import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PasswordField } from './PasswordField';
import { checkPasswordRules } from '../../domain/access/schemas';
import { useFieldContext } from '../form/formContext';
import { Row } from '../layout';
import { StatusChip } from '../StatusChip';

// iOS generates passwords that follow this descriptor.
const GENERATOR_RULES = 'minlength: 16; required: lower; required: upper; required: digit;';

/** A password field for password managers to fill, above the live checklist of the rules. */
export function NewPasswordField(props) {
  const { t } = useTranslation();
  const field = useFieldContext();
  return (
    <>
      <PasswordField autoComplete="new-password" passwordRules={GENERATOR_RULES} {...props} />
      <Row flexWrap="wrap" gap={6} marginTop={-8}>
        {checkPasswordRules(field.state.value).map(({ name, isMet }) => {
          const rule = t(`auth.passwordRules.${name}`);
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={t(isMet ? 'auth.passwordRules.met' : 'auth.passwordRules.unmet', {
                rule,
              })}
            >
              <StatusChip
                label={rule}
                icon={isMet ? Check : Circle}
                tone={isMet ? 'brand' : 'neutral'}
              />
            </View>
          );
        })}
      </Row>
    </>
  );
}
