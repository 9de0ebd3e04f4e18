import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listMissingPeople } from '../../domain/record/people';
import { abbreviateNames, getEntryName } from '../../domain/record/sections';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { Notice } from '../Notice';

/** Offers to enter a person again whose row was damaged, which makes their entries reachable. */
export function MissingPeopleNotices() {
  const { t } = useTranslation();
  const { openNewEditor } = useRecordNavigation();
  const entries = useAllEntries();
  const missingPeople = useMemo(() => listMissingPeople(entries), [entries]);

  return missingPeople.map(({ personId, entryList }) => {
    const getLabel = (entry) => getEntryName(entry) ?? t(`record.sections.${entry.kind}.one`);
    return (
      <Notice
        key={personId}
        tone="warning"
        icon={UserRoundX}
        title={t('people.missing.title')}
        message={t('people.missing.message', { names: abbreviateNames(entryList.map(getLabel)) })}
        actions={[
          {
            label: t('people.missing.action'),
            onPress: () => openNewEditor('person', { entryId: personId }),
          },
        ]}
      />
    );
  });
}
