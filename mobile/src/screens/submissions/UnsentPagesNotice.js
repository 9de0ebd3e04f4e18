import { useNavigation } from '@react-navigation/native';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { listUnsentPages } from '../../domain/submissions/keptInvoices';
import { countPages } from '../../domain/submissions/submissions';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

/** Tells of pages that one phone added to a kept invoice while another sent it. */
export function UnsentPagesNotice({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keptInvoices } = useServices();
  const count = countPages(listUnsentPages(row));
  const separation = useMutationWithErrorToast(() => keptInvoices.separateUnsentPages(row), {
    onSuccess: (id) => navigation.push('SubmissionDetail', { id }),
  });
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={FileExclamationPoint}
      title={t('invoices.unsentPages.title', { count })}
      message={t('invoices.unsentPages.message', { count })}
      actions={[
        {
          label: t('invoices.unsentPages.separate', { count }),
          isBusy: separation.isPending,
          onPress: separation.mutate,
        },
      ]}
    />
  );
}
