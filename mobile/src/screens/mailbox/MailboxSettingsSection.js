export function MailboxSettingsSection() {
  return null;
}
