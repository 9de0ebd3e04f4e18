import { useTranslation } from 'react-i18next';

import { useMailbox } from '../../hooks/mailbox/useMailbox';
import { ErrorNotice } from '../ErrorNotice';
import { Section } from '../Section';
import { ListSkeleton } from '../Skeleton';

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
