import Bone from 'lucide-react-native/icons/bone';
import FileText from 'lucide-react-native/icons/file-text';

import { describeAttachments } from '../../../domain/record/fieldTexts';
import { joinLabels } from '../../../utils/joinLabels';
import { DocumentDetail } from '../details/DocumentDetail';
import { DoctorLetterEditorScreen, XrayEditorScreen } from '../editors/DocumentEditorScreens';

/** @type {import('../../../hooks/record/useRecordViews').KindView} */
export const documentView = {
  sections: {
    doctorLetter: { icon: FileText, tone: 'info', Editor: DoctorLetterEditorScreen },
    xray: { icon: Bone, tone: 'neutral', Editor: XrayEditorScreen },
  },
  describeRow: ({ title, date, attachments }, { t, formatters }) => ({
    title,
    subtitle: joinLabels(formatters.formatDate(date), describeAttachments(attachments, t)),
  }),
  summarizeEntries: ([latest], { t, formatters }) =>
    t('record.latest', { date: formatters.formatShortDate(latest.value.date) }),
  Detail: DocumentDetail,
};
