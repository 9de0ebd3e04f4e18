import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementInvoices } from './StatementInvoices';
import { FooterNote } from '../../components/FooterNote';
import { Headline } from '../../components/Headline';
import { Column } from '../../components/layout';
import { FileViewer } from '../../components/media/FileViewer';
import { ShareButton } from '../../components/media/ShareButton';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getStatementYear } from '../../domain/mailbox/statements';
import { useMarkAsRead, useStatement, useStatements } from '../../hooks/mailbox/useStatements';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';

// A longer title goes into the header, which leaves the PDF its room.
const MAX_HEADLINE_LENGTH = 40;

function ReplacedNotice({ statement: { replacedById } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openReplacement = {
    label: t('mailbox.replaced.open'),
    onPress: () => navigation.replace('Statement', { id: replacedById }),
  };
  return (
    <Notice
      tone="warning"
      icon={History}
      title={t('mailbox.replaced.title')}
      // It is undefined until the current detail has loaded.
      message={replacedById === null && t('mailbox.replaced.byPost')}
      actions={replacedById ? [openReplacement] : []}
    />
  );
}

/** What both views start with. */
function StatementIntro({ statement, hasHeadline, view, onChangeView }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { title, issuedAt, replaced, invoicedCents, items } = statement;
  const issueText = t('mailbox.issuedOn', { date: formatDate(issuedAt) });
  const invoicesLabel = items
    ? t('mailbox.views.invoiceCount', { count: items.length })
    : t('mailbox.views.invoices');
  return (
    <>
      {hasHeadline ? (
        <Headline overline={issueText} title={title} />
      ) : (
        <FooterNote>{issueText}</FooterNote>
      )}
      {invoicedCents !== null && (
        <SegmentedControl
          label={t('mailbox.views.label')}
          options={[
            { value: 'document', label: t('mailbox.views.document') },
            { value: 'invoices', label: invoicesLabel },
          ]}
          value={view}
          onChange={onChangeView}
        />
      )}
      {replaced && <ReplacedNotice statement={statement} />}
    </>
  );
}

export function StatementScreen({ route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [view, setView] = useState('document');
  const file = useServices().statements.getFile(id);
  const query = useStatement(id);
  const statement = query.data;
  const markAsRead = useMarkAsRead();
  // Caches the year's list, so that a statement opened from another screen is listed offline.
  useStatements(statement && getStatementYear(statement));

  function handlePdfLoad() {
    if (!statement?.read) markAsRead.mutate(id);
  }

  const hasHeadline = !isCompact && statement?.title.length <= MAX_HEADLINE_LENGTH;
  const shareButton = statement && (
    <ShareButton file={file} baseName={`${t('mailbox.statement')}-${statement.issuedAt}`} />
  );
  const header = (
    <ScreenHeader
      title={hasHeadline ? undefined : (statement?.title ?? t('mailbox.statement'))}
      actions={shareButton}
    />
  );
  const intro = statement && (
    <StatementIntro
      statement={statement}
      hasHeadline={hasHeadline}
      view={view}
      onChangeView={setView}
    />
  );

  if (view === 'invoices') return <StatementInvoices query={query} header={header} intro={intro} />;
  return (
    <ScreenFrame header={header}>
      <Column gap="$card" paddingHorizontal="$screen" paddingTop="$xs" paddingBottom="$md">
        {intro}
      </Column>
      <FileViewer file={file} onPdfLoad={handlePdfLoad} />
    </ScreenFrame>
  );
}
