import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/ScreenHeader';

const SETUP_STEP_COUNT = 3;

export function SyncHeader(props) {
  const { t } = useTranslation();
  return <ScreenHeader title={t('sync.title')} stepCount={SETUP_STEP_COUNT} {...props} />;
}
