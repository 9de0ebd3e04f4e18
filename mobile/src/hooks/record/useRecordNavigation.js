import { useNavigation } from '@react-navigation/native';

import { getSection } from '../../domain/record/sections';

/** Drafts store this name, so it must not change. */
export const getEditorRouteName = (section) =>
  `${section[0].toUpperCase()}${section.slice(1)}Editor`;

export function useRecordNavigation() {
  const { navigate, push } = useNavigation();

  function openEntry({ kind, id, value }) {
    if (kind === 'person') push('Person', { personId: id });
    else if (kind === 'checkup') push('Checkups', { personId: value.personId });
    else if (kind === 'reminder') navigate('Reminders');
    else push('Entry', { kind, entryId: id });
  }

  return {
    openEntry,
    openEditor: (entry) => navigate(getEditorRouteName(getSection(entry)), { entryId: entry.id }),
    openNewEditor: (section, params) => navigate(getEditorRouteName(section), params),
  };
}
