import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';

import { Column } from '../layout';
import { Notice } from '../Notice';
import { listDifferentFields } from './describeDisputes';
import { listPossibleValues, stackAlternatives } from '../../domain/record/alternatives';
import { useEntry } from '../../hooks/record/useRecord';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { Text } from '../Text';

/** Lists the disputed values above a form, whose inputs hold only one of each. */
export function DisputedValuesNotice({ kind, entryId }) {
  const { t } = useTranslation();
  const context = useTextContext();
  const entry = useEntry(kind, entryId);
  if (!entry?.isConflicted) return null;
  return (
    <Notice
      tone="warning"
      icon={Split}
      title={t('record.conflict.title')}
      message={t('record.conflict.editorMessage')}
    >
      {listDifferentFields(kind, listPossibleValues(entry), context).map(
        ({ name, label, texts }) => (
          <Column key={name} marginTop="$xs">
            <Text variant="caption" color="$text">
              {label}
            </Text>
            <Text variant="captionStrong">{stackAlternatives(texts, t)}</Text>
          </Column>
        ),
      )}
    </Notice>
  );
}
