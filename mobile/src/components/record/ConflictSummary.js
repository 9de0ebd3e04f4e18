import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Split from 'lucide-react-native/icons/split';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from './ConflictSheet';
import { TONES } from '../../constants/tones';
import { listEntries } from '../../domain/record/entries';
import { LISTED_KINDS } from '../../domain/record/sections';
import { useAllEntries } from '../../hooks/record/useRecord';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const EDITABLE_KINDS = ['person', 'invoice', 'reminder', 'schedule', ...LISTED_KINDS];
const { color, backgroundColor } = TONES.warning;

/** Opens all conflicts of the record. It is a single row, because Home lists due doses below it. */
export function ConflictSummary() {
  const { t } = useTranslation();
  const entries = useAllEntries();
  const conflictedEntries = useMemo(
    () => listEntries(entries, EDITABLE_KINDS).filter((entry) => entry.isConflicted),
    [entries],
  );
  const [openedEntries, setOpenedEntries] = useState(null);
  return (
    <>
      {conflictedEntries.length > 0 && (
        <Touchable onPress={() => setOpenedEntries(conflictedEntries)}>
          <Row
            gap="$md"
            minHeight="$target"
            paddingHorizontal="$card"
            paddingVertical="$sm"
            borderRadius="$button"
            backgroundColor={backgroundColor}
          >
            <Icon icon={Split} color={color} />
            <Text variant="captionStrong" flex={1} color={color}>
              {t('record.conflict.summary', { count: conflictedEntries.length })}
            </Text>
            <Icon icon={ChevronRight} color={color} size={18} />
          </Row>
        </Touchable>
      )}
      {openedEntries && (
        <ConflictSheet openedEntries={openedEntries} onClose={() => setOpenedEntries(null)} />
      )}
    </>
  );
}
