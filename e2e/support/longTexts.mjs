export const LONG_REJECT_REASON =
  'Die Rechnung nennt weder die Diagnose noch die Ziffern der Gebührenordnung, und die zweite Seite ist unscharf. Bitte lassen Sie sich von der Praxis eine vollständige Rechnung ausstellen. Vielen Dank.';

export const LONG_FILE_NAME =
  'Rechnung Gemeinschaftspraxis Dr. Demir und Dr. Vogel vom 12. Januar für Emil Müller-Lindt, korrigierte Fassung (2).pdf';
