import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecordStatus } from '../../hooks/record/useRecord';
import { Button } from '../Button';
import { ErrorView } from '../ErrorView';

/** Also links to support, because no retry can read a damaged row. */
export function RecordErrorView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, retryLoad } = useRecordStatus();
  return (
    <ErrorView error={error} onRetry={retryLoad}>
      <Button
        variant="link"
        label={t('record.contactSupport')}
        onPress={() => navigation.navigate('Support')}
      />
    </ErrorView>
  );
}
