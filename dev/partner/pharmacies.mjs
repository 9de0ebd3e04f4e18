const PHARMACIES = [
  ['linden-apotheke', 'Linden-Apotheke', 'Königstraße 14', '01097', 'Dresden'],
  ['apotheke-am-elbufer', 'Apotheke am Elbufer', 'Bautzner Straße 63', '01099', 'Dresden'],
  ['kastanien-apotheke', 'Kastanien-Apotheke', 'Borsbergstraße 21', '01309', 'Dresden'],
  ['salbei-apotheke', 'Salbei-Apotheke', 'Wilsdruffer Straße 8', '01067', 'Dresden'],
  ['weinberg-apotheke', 'Weinberg-Apotheke', 'Meißner Straße 112', '01445', 'Radebeul'],
  ['auwald-apotheke', 'Auwald-Apotheke', 'Karl-Heine-Straße 40', '04229', 'Leipzig'],
  ['kranich-apotheke', 'Kranich-Apotheke', 'Schönhauser Allee 77', '10439', 'Berlin'],
  ['fleet-apotheke', 'Fleet-Apotheke', 'Osterstraße 95', '20259', 'Hamburg'],
  ['melissen-apotheke', 'Melissen-Apotheke', 'Venloer Straße 230', '50823', 'Köln'],
  ['holunder-apotheke', 'Holunder-Apotheke', 'Berger Straße 58', '60316', 'Frankfurt am Main'],
  ['enzian-apotheke', 'Enzian-Apotheke', 'Lindwurmstraße 31', '80337', 'München'],
].map(([id, name, street, postcode, city]) => ({ id, name, street, postcode, city }));

export function findPharmacy(id) {
  return PHARMACIES.find((pharmacy) => pharmacy.id === id);
}

export function searchPharmacies(query) {
  const terms = query.toLowerCase().split(/[\s,]+/);
  return PHARMACIES.filter(({ name, street, postcode, city }) => {
    const text = `${name} ${street} ${postcode} ${city}`.toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}
