import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from './ConflictSheet';
import { Notice } from '../Notice';

/** Asks the user to choose among the disputed values of `entry`, if it has any. */
export function ConflictNotice({ entry }) {
  const { t } = useTranslation();
  const [openedEntries, setOpenedEntries] = useState(null);
  return (
    <>
      {entry?.isConflicted && (
        <Notice
          tone="warning"
          icon={Split}
          title={t('record.conflict.title')}
          message={t('record.conflict.message')}
          actions={[
            { label: t('record.conflict.compare'), onPress: () => setOpenedEntries([entry]) },
          ]}
        />
      )}
      {openedEntries && (
        <ConflictSheet openedEntries={openedEntries} onClose={() => setOpenedEntries(null)} />
      )}
    </>
  );
}
