import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getFileLocation } from '../../domain/sync/fileLocation';
import { useRecordStore } from '../../hooks/record/useRecord';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useServices } from '../../hooks/useServices';
import { ListRow } from '../ListRow';

/** The row of an attachment that this phone cannot open. It says where the file is. */
export function MissingFileRow({ attachmentId: id, ...props }) {
  const { t } = useTranslation();
  const ownName = useStore(useServices().deviceName.store, (state) => state.name);
  const deviceName = useRecordStore((state) => state.attachments.get(id)?.deviceName);
  const isDamaged = useRecordStore((state) => state.damagedFileIds.has(id));
  const location = getFileLocation({ id, isDamaged }, useSyncState());
  // A name that both phones have would seem to mean this one.
  const context = deviceName && deviceName !== ownName ? 'named' : undefined;
  return (
    <ListRow subtitle={t(`sync.missingFile.${location}`, { context, deviceName })} {...props} />
  );
}
