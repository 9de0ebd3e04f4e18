import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { useRecordStore } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';
import { getEntryName } from '../../utils/record/sections';

/** Links to the editors that were open when the app was closed. */
export function DraftNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useStore(useServices().recordDrafts.store);
  const peopleById = useRecordStore((state) => state.entries.person);
  return drafts
    .filter((draft) => draft.isChanged)
    .map(({ id, route, section, values }) => (
      <Notice
        key={id}
        tone="info"
        icon={PencilLine}
        title={t('record.draft.unfinished')}
        message={joinLabels(
          peopleById.get(values.personId)?.value.name,
          t(`record.sections.${section}.one`),
          getEntryName({ value: values }),
        )}
        actions={[
          {
            label: t('common.continue'),
            onPress: () => navigation.navigate(route.name, route.params),
          },
        ]}
      />
    ));
}
