import { notificationAsync } from 'expo-haptics';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FooterNote } from '../../components/FooterNote';
import { FileViewer } from '../../components/media/FileViewer';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

export function ChangeNoticeReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { submission } = route.params;
  const sending = useMutationWithErrorToast(useServices().changeNotices.sendSubmission, {
    onSuccess() {
      notificationAsync();
      navigation.popTo('Tabs', { screen: 'Submissions', params: { filter: 'all' } });
    },
  });

  const footer = (
    <>
      <Button
        variant="accent"
        icon={Send}
        label={t('submissions.review.send')}
        isBusy={sending.isPending}
        onPress={() => sending.mutate(submission)}
      />
      <FooterNote>{t('changeNotice.reviewHint')}</FooterNote>
    </>
  );

  return (
    <ScreenFrame header={<ScreenHeader title={t('changeNotice.reviewTitle')} />} footer={footer}>
      <FileViewer file={submission.files[0]} label={t('changeNotice.header')} />
    </ScreenFrame>
  );
}
