export function createSubmissionServices() {
  return {};
}
