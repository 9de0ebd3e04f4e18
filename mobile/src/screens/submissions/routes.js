import { ChangeNoticeReviewScreen } from './ChangeNoticeReviewScreen';
import { ChangeNoticeScreen } from './ChangeNoticeScreen';
import { SharedFilesScreen } from './SharedFilesScreen';
import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { SubmitCaptureScreen } from './SubmitCaptureScreen';
import { SubmitDetailsScreen } from './SubmitDetailsScreen';
import { SubmitPageScreen } from './SubmitPageScreen';
import { SubmitReviewScreen } from './SubmitReviewScreen';
import { SubmitTypeScreen } from './SubmitTypeScreen';
import { VIEWER_SCREEN_OPTIONS } from '../../components/media/FileViewer';

export const SUBMISSION_ROUTES = [
  {
    name: 'SharedFiles',
    component: SharedFilesScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'ChangeNotice', component: ChangeNoticeScreen },
  { name: 'ChangeNoticeReview', component: ChangeNoticeReviewScreen },
  { name: 'SubmitType', component: SubmitTypeScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'SubmitCapture', component: SubmitCaptureScreen, options: { animation: 'fade' } },
  { name: 'SubmitReview', component: SubmitReviewScreen },
  { name: 'SubmitDetails', component: SubmitDetailsScreen },
  { name: 'SubmitPage', component: SubmitPageScreen, options: VIEWER_SCREEN_OPTIONS },
  { name: 'SubmissionDetail', component: SubmissionDetailScreen },
];
