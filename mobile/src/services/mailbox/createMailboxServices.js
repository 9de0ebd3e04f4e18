export function createMailboxServices() {
  return {};
}
