import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { groupDamagedRows } from '../../domain/damagedRows';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** The screen on which the user finds out what is missing. A draft has none. */
const ROUTES_BY_SUBJECT = {
  entries: { name: 'Record' },
  doseMarks: { name: 'Reminders' },
  submissions: { name: 'Submissions', requiresSession: true },
};
const SYNC_ROUTE = { name: 'Sync', requiresSession: true };

function DamageNotice({ subject, isRepairable, rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const dismissal = useMutationWithErrorToast(useServices().storage.dismissDamagedRows);
  const count = rows.length;
  const textKey = `common.damage.${subject}`;
  const route = isRepairable ? SYNC_ROUTE : ROUTES_BY_SUBJECT[subject];
  const canOpenRoute = route && (isSignedIn || !route.requiresSession);

  const dismissAction = {
    label: t('common.damage.dismiss'),
    isBusy: dismissal.isPending,
    onPress: () => dismissal.mutate(rows),
  };
  const buildOpenAction = () => ({
    label: t(`common.damage.open.${route.name}`),
    onPress: () => navigation.navigate(route.name),
  });

  return (
    <Notice
      role="alert"
      tone="warning"
      icon={isRepairable ? CloudDownload : TriangleAlert}
      title={t(`${textKey}.title`, { count })}
      message={t(`${textKey}.${isRepairable ? 'repairable' : 'lost'}`, { count })}
      actions={canOpenRoute ? [buildOpenAction(), dismissAction] : [dismissAction]}
    />
  );
}

/** Reports the data that the storage has set aside as unreadable. */
export function DamageNotices() {
  const { storage, sync } = useServices();
  const rows = useStore(storage.damageStore, (state) => state.undismissedRows);
  const isSyncEnabled = useStore(sync.store, (state) => state.isEnabled);
  return groupDamagedRows(rows, { isSyncEnabled }).map((group) => (
    <DamageNotice key={`${group.subject}/${group.isRepairable}`} {...group} />
  ));
}
