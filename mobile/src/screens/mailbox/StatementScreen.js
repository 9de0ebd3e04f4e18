import { useTranslation } from 'react-i18next';

import { StatementFacts } from './StatementFacts';
import { FileViewer } from '../../components/media/FileViewer';
import { ShareButton } from '../../components/media/ShareButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMarkAsRead, useStatement, useStatements } from '../../hooks/queries/useStatements';
import { useServices } from '../../hooks/useServices';
import { getStatementYear } from '../../utils/statements';

export function StatementScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const file = useServices().statements.getFile(id);
  const { data: statement } = useStatement(id);
  const markAsRead = useMarkAsRead();
  // Caches the list that leads here, so that a statement opened from elsewhere is found offline.
  useStatements(statement && getStatementYear(statement));

  function handlePdfLoad() {
    if (!statement?.read) markAsRead.mutate(id);
  }

  const shareButton = statement && (
    <ShareButton file={file} baseName={`${t('mailbox.statement')}-${statement.issuedAt}`} />
  );

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={statement?.title ?? t('mailbox.statement')} actions={shareButton} />
      }
    >
      {statement && <StatementFacts statement={statement} />}
      <FileViewer file={file} onPdfLoad={handlePdfLoad} />
    </ScreenFrame>
  );
}
