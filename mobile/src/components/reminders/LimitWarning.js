import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useCareLabels } from '../../hooks/reminders/useCareLog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../Notice';

/** Names the limits that a dose exceeds, and when the next dose is within them. */
export function LimitWarning({ exceededLimits, nextTimestamp }) {
  const { t } = useTranslation();
  const labels = useCareLabels();
  const [firstLimit] = exceededLimits;
  const title = firstLimit ? t(`careLog.exceeded.titles.${firstLimit.type}`) : null;
  useAnnouncement(title);
  if (!title) return null;
  const sentences = [
    ...exceededLimits.map(labels.describeExceededLimit),
    nextTimestamp && t('careLog.exceeded.next', { time: labels.formatInstant(nextTimestamp) }),
  ];
  return (
    <Notice
      role="alert"
      tone="danger"
      icon={TriangleAlert}
      title={title}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
