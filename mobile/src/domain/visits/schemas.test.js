import { deliveryAddressSchema } from './schemas';

const ADDRESS = { name: 'Hanna Größer', street: 'Elbweg 3', postcode: '01097', city: 'Dresden' };

it.each([{ postcode: 'D-01097' }, { postcode: '٠١٠٩٧' }, { street: '\u2068Elbweg ٣\u2069' }])(
  'normalizes a delivery address with %j',
  (fields) => {
    expect(deliveryAddressSchema.parse({ ...ADDRESS, ...fields })).toEqual(ADDRESS);
  },
);

it.each(['6020', '6291 AB', 'F-75001'])('refuses a delivery to the postcode %s', (postcode) => {
  const { error } = deliveryAddressSchema.safeParse({ ...ADDRESS, postcode });

  expect(error.issues).toMatchObject([{ message: 'visits.delivery.invalidPostcode' }]);
});
