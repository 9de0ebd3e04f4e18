import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { getMarkWarning, isTakenOrSkipped } from '../../domain/reminders/marks';
import { useMarkDevices, useUploadStatus } from '../../hooks/reminders/useDoseSync';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';
import { Notice } from '../Notice';
import { Text } from '../Text';

const MARK_NOTICE_PROPS = {
  taken: { tone: 'brand', icon: Check },
  skipped: { tone: 'neutral', icon: Minus },
  snoozed: { tone: 'warning', icon: Clock },
};

function MarkNotice({ mark, title, actions }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const uploadStatus = useUploadStatus([mark]);
  const time = formatDateTime(mark.snoozedUntil ?? mark.takenAt ?? mark.markedAt);
  return (
    <Notice
      {...MARK_NOTICE_PROPS[mark.status]}
      title={title}
      message={t(`reminders.dose.marked.${mark.status}`, { time })}
      actions={actions}
    >
      {uploadStatus && (
        <Text variant="captionStrong" color="$text">
          {t('reminders.upload.explanation')}
        </Text>
      )}
    </Notice>
  );
}

export const hasSeveralMarks = (dose) => isTakenOrSkipped(dose) && dose.marks.length > 1;

/** Who marked the dose and when. Each of several marks has its own link to `onRemove(mark)`. */
export function DoseMarks({ dose, onRemove }) {
  const { t } = useTranslation();
  const { isOwnMark, getDeviceLabel } = useMarkDevices();
  if (!hasSeveralMarks(dose)) {
    const { mark } = dose;
    return <MarkNotice mark={mark} title={!isOwnMark(mark) && getDeviceLabel(mark)} />;
  }

  const warning = getMarkWarning(dose);
  return (
    <>
      {warning && (
        <Notice
          role="alert"
          tone="warning"
          icon={TriangleAlert}
          title={t(`reminders.marks.${warning}.title`)}
          message={t(`reminders.marks.${warning}.message`)}
        />
      )}
      {dose.marks.map((mark) => (
        <MarkNotice
          key={mark.id}
          mark={mark}
          title={joinLabels(getDeviceLabel(mark), mark.status === 'taken' && mark.amount)}
          actions={[{ label: t('reminders.marks.remove'), onPress: () => onRemove(mark) }]}
        />
      ))}
    </>
  );
}
