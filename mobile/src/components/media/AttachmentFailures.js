import { ErrorNotice } from '../ErrorNotice';

/** Names each file that `useAttachmentPicker` refused, with the reason. */
export function AttachmentFailures({ failures }) {
  return failures.map(({ name, error }, index) => (
    <ErrorNotice key={index} title={name} error={error} />
  ));
}
