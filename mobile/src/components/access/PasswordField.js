import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { Column } from '../layout';

/** A `TextField` for the current password, with a button that reveals it. */
export function PasswordField(props) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      accessory={
        <Column marginRight={-10}>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </Column>
      }
      {...props}
    />
  );
}
