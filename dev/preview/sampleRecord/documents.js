import { deriveUuid, getRelativeDate } from './derive';
import { getPersonId } from './family';
import { drawWristXray } from './xray';
import { renderHtmlToPdf, renderSvgToJpeg } from '../rendering';

const PAEDIATRICIAN = 'Kinderarztpraxis Dr. Anne Weiß';

const LETTERS = [
  {
    personName: 'Mila',
    title: 'Lung function test',
    dayOffset: -67,
    sender: PAEDIATRICIAN,
    subject: 'Lungenfunktion',
    findings: {
      Diagnose: 'Allergisches Asthma bronchiale, teilweise kontrolliert.',
      Befund: 'FEV1 84 % des Sollwerts, nach Salbutamol 97 %. Lunge auskultatorisch frei.',
      Empfehlung:
        'Budesonid morgens und abends, Salbutamol vor dem Sport. Kontrolle in drei Monaten.',
    },
  },
  {
    personName: 'Mila',
    title: 'Allergy test',
    dayOffset: -290,
    sender: PAEDIATRICIAN,
    subject: 'Pricktest',
    findings: {
      Befund: 'Deutliche Reaktion auf Hausstaubmilben und Birkenpollen.',
      Empfehlung: 'Milbendichte Bettbezüge, Cetirizin am Abend.',
    },
  },
  {
    personName: 'Hanna',
    title: 'Thyroid check-up',
    dayOffset: -41,
    sender: 'Hausarztpraxis am Albertplatz',
    subject: 'Laborbefund',
    findings: {
      Befund: 'TSH 1,8 mU/l, fT4 im Referenzbereich.',
      Empfehlung: 'Levothyroxin 50 µg unverändert. Kontrolle in zwölf Monaten.',
    },
  },
];

const XRAYS = [
  { personName: 'Mila', title: 'Left wrist', dayOffset: -143, hasFracture: true },
  { personName: 'Mila', title: 'Left wrist, healed', dayOffset: -80, hasFracture: false },
];

function buildLetterHtml({ personName, sender, subject, findings }) {
  const paragraphs = Object.entries(findings).map(
    ([heading, text]) => `<p><b>${heading}</b><br>${text}</p>`,
  );
  return `<body style="margin: 0; font: 12pt/1.6 sans-serif; color: #16201c">
    <h1 style="font: 21pt serif; color: #3a5480; border-bottom: 1pt solid; padding-bottom: 16pt">${sender}</h1>
    <p style="margin: 40pt 0 60pt">Familie Müller-Lindt<br>Lindenstraße 12<br>01097 Dresden</p>
    <h2 style="font: 19pt serif">${subject}: ${personName} Müller-Lindt</h2>
    ${paragraphs.join('')}
    <p style="margin-top: 32pt">Mit freundlichen Grüßen<br>${sender}</p>
  </body>`;
}

function buildDocument(kind, { personName, title, dayOffset }) {
  const date = getRelativeDate({ days: dayOffset });
  return {
    kind: 'document',
    id: deriveUuid(title),
    value: { personId: getPersonId(personName), kind, title, date },
    savedOn: date,
  };
}

export const listDocuments = () => [
  ...LETTERS.map((letter) => ({
    ...buildDocument('doctorLetter', letter),
    attachment: { mediaType: 'application/pdf', name: `${letter.subject}.pdf` },
    render: () => renderHtmlToPdf(buildLetterHtml(letter)),
  })),
  ...XRAYS.map((xray) => ({
    ...buildDocument('xray', xray),
    attachment: { mediaType: 'image/jpeg', name: null },
    render: () => renderSvgToJpeg(drawWristXray(xray), 2),
    renderThumbnail: () => renderSvgToJpeg(drawWristXray(xray), 0.7),
  })),
];
