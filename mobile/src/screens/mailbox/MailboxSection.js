import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useMailbox } from '../../hooks/queries/useMailbox';

/** A group of settings whose content, `children(mailbox)`, needs the loaded mailbox. */
export function MailboxSection({ title, children }) {
  const { t } = useTranslation();
  const { data: mailbox, error, isPending, isLoadingError, refetch } = useMailbox();
  return (
    <Section variant="overline" title={title}>
      {isPending && <ListSkeleton rowCount={2} />}
      {isLoadingError && (
        <ErrorNotice
          isBackground
          error={error}
          actions={[{ label: t('common.retry'), onPress: refetch }]}
        />
      )}
      {mailbox && children(mailbox)}
    </Section>
  );
}
