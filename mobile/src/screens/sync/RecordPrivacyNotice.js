export function RecordPrivacyNotice() {
  return null;
}
