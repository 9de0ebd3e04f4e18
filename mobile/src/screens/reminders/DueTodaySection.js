export function DueTodaySection() {
  return null;
}
