import { screen } from '@testing-library/react-native';

import { ContractScreen } from './ContractScreen';
import { buildCoInsuredPerson, buildTariff } from '../../../test/factories/account';
import { addEntry, getEntry } from '../../../test/factories/record';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

const MILA = buildCoInsuredPerson();
const DEDUCTIBLE_TARIFF = buildTariff({
  coveragePercent: 100,
  beihilfePercent: 0,
  deductibleCents: 60_000,
});

/** `personFields` add a person to the record first. */
async function renderContract(account, personFields) {
  const services = await launchSignedInServices({ account });
  const person = personFields && (await addEntry(services, 'person', personFields));
  const { user } = await renderScreen(ContractScreen, { services });
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { services, person, pressButton };
}

it('shows the user ID', async () => {
  await renderContract();

  expect(screen.getByText('TESTUSER')).toBeVisible();
});

it('does not mention a tariff that the contract lacks', async () => {
  await renderContract();

  expect(screen.queryByText(/Your tariff|Who is insured/)).toBeNull();
});

it('shows only the terms that a tariff has', async () => {
  await renderContract({ tariff: DEDUCTIBLE_TARIFF });

  expect(screen.getByText('€600')).toBeVisible();
  expect(screen.queryByText(/Beihilfe pays|Premium refund/)).toBeNull();
});

it('adds the missing persons and links the matching ones in one step', async () => {
  const emil = buildCoInsuredPerson({ id: 'P-04', givenName: 'Emil', birthDate: '2021-08-19' });
  const { pressButton } = await renderContract(
    { coInsuredPersons: [MILA, emil] },
    { name: 'Mila', birthDate: MILA.birthDate },
  );

  await pressButton('Add and link');

  expect(await screen.findByText('In the record as Mila')).toBeVisible();
  expect(screen.getByText('In the record as Emil Mustermann')).toBeVisible();
});

it('undoes an addition from its toast', async () => {
  const { pressButton } = await renderContract({ coInsuredPersons: [MILA] });
  await pressButton('Add');

  await pressButton(/Undo/);

  expect(await screen.findByText('Not in the record yet: Mila')).toBeVisible();
});

it('links the chosen person', async () => {
  const { services, person, pressButton } = await renderContract(
    { coInsuredPersons: [MILA] },
    { name: 'Mimi', birthDate: MILA.birthDate },
  );
  await pressButton('Add or link Mila');

  await pressButton(/Mimi/);

  await screen.findByText('In the record as Mimi');
  expect(getEntry(services, person).value.coInsuredId).toBe(MILA.id);
});

it('removes a link', async () => {
  const { pressButton } = await renderContract(
    { coInsuredPersons: [MILA] },
    { name: 'Mila', coInsuredId: MILA.id },
  );
  await pressButton('In the record as Mila');

  await pressButton(/Remove link/);

  expect(await screen.findByText('Add or link Mila')).toBeVisible();
});
