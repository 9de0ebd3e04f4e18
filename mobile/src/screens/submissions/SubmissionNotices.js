export function SubmissionNotices() {
  return null;
}
