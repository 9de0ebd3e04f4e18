export function SubmitCard() {
  return null;
}
