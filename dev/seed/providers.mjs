// `shortName` is what the family calls a provider. One without an `iban` is paid on the spot.

export const GENERAL_PRACTICE = {
  name: 'Dr. med. Clara Weiß',
  shortName: 'Dr. Weiß',
  iban: 'DE37123456780001104471',
  subtitle: 'Fachärztin für Allgemeinmedizin',
  street: 'Hauptstraße 21',
  locality: '01097 Dresden',
  color: '#3A5480',
};

export const PEDIATRICIAN = {
  name: 'Kinderarztpraxis am Alaunpark',
  shortName: 'Dr. Richter',
  iban: 'DE81123456780002208315',
  subtitle: 'Dr. med. Paul Richter · Kinder- und Jugendmedizin',
  street: 'Bischofsweg 46',
  locality: '01099 Dresden',
  color: '#B8622B',
};

export const DENTIST = {
  name: 'Zahnarztpraxis Elbblick',
  shortName: 'Dr. Lehmann',
  iban: 'DE61123456780003301962',
  subtitle: 'Dr. med. dent. Sofia Lehmann',
  street: 'Wigardstraße 9',
  locality: '01097 Dresden',
  color: '#1D7480',
};

export const PHYSIOTHERAPIST = {
  name: 'Physiotherapie Neustadt',
  shortName: 'Physio Neustadt',
  iban: 'DE09123456780004407728',
  subtitle: 'Inhaber Tobias Kranz · Manuelle Therapie',
  street: 'Louisenstraße 33',
  locality: '01099 Dresden',
  color: '#5B7A2E',
};

export const RADIOLOGIST = {
  name: 'Radiologie am Großen Garten',
  shortName: 'Radiologie Vogel',
  iban: 'DE90123456780005503146',
  subtitle: 'Gemeinschaftspraxis Dr. Vogel und Dr. Hartmann',
  street: 'Stübelallee 17',
  locality: '01307 Dresden',
  color: '#5A4A8A',
};

export const PHARMACY = {
  name: 'Linden-Apotheke',
  subtitle: 'Apothekerin Miriam Seidel',
  street: 'Königstraße 14',
  locality: '01097 Dresden',
  color: '#A52A1E',
};

export const AUSTRIAN_PRACTICE = {
  name: 'Ordination Dr. Lukas Gruber',
  shortName: 'Dr. Gruber',
  subtitle: 'Unfall- und Sportmedizin',
  street: 'Seegasse 6',
  locality: '5700 Zell am See, Österreich',
  color: '#8A2F45',
};

export const ITALIAN_PRACTICE = {
  name: 'Dott.ssa Elena Pichler',
  subtitle: 'Studio medico · Arztpraxis',
  street: 'Via Portici 82',
  locality: '39012 Merano, Italia',
  color: '#2F6B57',
};
