export function MailboxTile() {
  return null;
}
