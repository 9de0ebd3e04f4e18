import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The actions offered after a failed attempt, each as the `{ label, onPress }` of a notice or button. */
export function useRecoveryActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    supportAction: {
      label: t('help.support.link'),
      onPress: () => navigation.navigate('Support'),
    },
    newLetterAction: {
      label: t('auth.requestNewLetter'),
      onPress: () => navigation.navigate('Register', { isRecovery: true }),
    },
  };
}
