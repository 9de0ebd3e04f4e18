import { useNavigation } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';

import { SubmissionStatusChip } from './SubmissionStatusChip';
import { UploadProgress } from './UploadProgress';
import { CardListItem } from '../../components/Card';
import { DateColumn } from '../../components/DateColumn';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { getRejectReason } from '../../components/submissions/submissionLabels';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../utils/joinLabels';

/** A row of the list. The rows of one month form a card below that month's heading. */
export function SubmissionListItem({ submission, previousSubmission, nextSubmission }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const { id, type, foreign, pageCount, status, createdAt } = submission;
  const isInOtherMonth = (neighbor) => !neighbor || !isSameMonth(neighbor.createdAt, createdAt);
  const isFirst = isInOtherMonth(previousSubmission);
  const subtitle =
    status === 'rejected'
      ? getRejectReason(submission, t)
      : joinLabels(
          t('media.pageCount', { count: pageCount }),
          foreign && t('submissions.foreign.label'),
        );

  return (
    <>
      {isFirst && (
        <Text
          role="heading"
          variant="overline"
          marginTop={previousSubmission ? '$screen' : '$xs'}
          marginBottom="$sm"
        >
          {formatMonth(createdAt)}
        </Text>
      )}
      <CardListItem isFirst={isFirst} isLast={isInOtherMonth(nextSubmission)}>
        <ListRow
          isClamped
          leading={<DateColumn date={createdAt} />}
          title={t(`submissions.types.${type}`)}
          subtitle={subtitle}
          badge={<SubmissionStatusChip status={status} />}
          trailing={null}
          onPress={() => navigation.navigate('SubmissionDetail', { id })}
        />
        {status === 'uploading' && (
          <Column paddingBottom="$md">
            <UploadProgress />
          </Column>
        )}
      </CardListItem>
    </>
  );
}
