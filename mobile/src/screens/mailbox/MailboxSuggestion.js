export function MailboxSuggestion() {
  return null;
}
