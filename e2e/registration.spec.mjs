import { submitActivation, submitRegistration } from './support/access.mjs';
import { expectHome, expectText, pressRow, setUpPin, signIn, unlockApp } from './support/app.mjs';
import { openTab, pressButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { activateAccount } from '../dev/clients/policyholder.mjs';

const PASSWORD = 'linden leaf 27';

const expectLetterScreen = (page) =>
  expect(page.getByRole('heading', { name: 'Your access data will arrive by post' })).toBeVisible();

async function registerContract(page, contract) {
  await page.goto('/');
  await pressButton(page, 'auth.welcome.register');
  await submitRegistration(page, contract);
}

/** Registers `contract`, opens the activation form and returns the letter. */
async function openActivation(page, backoffice, contract) {
  await registerContract(page, contract);
  await pressButton(page, 'auth.letter.activate');
  const [letter] = await backoffice.listLetters(contract.policyNumber);
  return letter;
}

test('a travel-only contract is refused and gets no account', async ({
  page,
  backoffice,
  createContract,
}) => {
  const contract = await createContract({ contractType: 'abroadOnly' });

  await registerContract(page, contract);

  await expect(
    page.getByText('This app is not available for travel-only contracts.'),
  ).toBeVisible();
  await expect(backoffice.getAccount(contract.policyNumber)).rejects.toMatchObject({ status: 404 });
});

test('a valid contract gets a letter and a lettered account', async ({
  page,
  backoffice,
  createContract,
}) => {
  const contract = await createContract();

  await registerContract(page, contract);

  await expectLetterScreen(page);
  expect(await backoffice.getAccount(contract.policyNumber)).toMatchObject({ status: 'lettered' });
});

test('the surname Größer matches "GROESSER "', async ({ page, createContract }) => {
  const contract = await createContract({ surname: 'Größer' });

  await registerContract(page, { ...contract, surname: 'GROESSER ' });

  await expectLetterScreen(page);
});

test('a policyholder abroad registers with a title and Arabic digits, then unlocks with them', async ({
  page,
  backoffice,
  createContract,
}) => {
  const convertDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const contract = await createContract({ surname: 'Sørensen', postcode: '6291 AB' });
  await registerContract(page, {
    ...contract,
    policyNumber: convertDigits(contract.policyNumber),
    surname: 'Dr. SOERENSEN',
    postcode: convertDigits('NL-6291ab'),
  });
  await pressButton(page, 'auth.letter.activate');
  const [letter] = await backoffice.listLetters(contract.policyNumber);
  await submitActivation(page, {
    userId: `\u2068${convertDigits(letter.userId)}\u2069`,
    activationCode: convertDigits(letter.activationCode),
    password: PASSWORD,
  });
  await setUpPin(page, '482916');
  await expectHome(page);

  await page.reload();
  await unlockApp(page, '٤٨٢٩١٦');

  await expectHome(page);
});

for (const [contractType, visitTileCount] of [
  ['full', 1],
  ['supplementary', 0],
]) {
  test(`the letter's code and a password open Home with the tiles of a ${contractType} contract`, async ({
    page,
    backoffice,
    createContract,
  }) => {
    const contract = await createContract({ contractType });
    const letter = await openActivation(page, backoffice, contract);

    await submitActivation(page, {
      userId: letter.userId.toLowerCase(),
      activationCode: letter.activationCode.toLowerCase().replaceAll('-', ' '),
      password: PASSWORD,
    });
    await setUpPin(page);

    await expect(page.getByRole('heading', { name: 'Submit a document' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Mailbox/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Health record/ })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Due today' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Doctor visit/ })).toHaveCount(visitTileCount);
  });
}

test('a birth date picked at 00:30 in Berlin is the same day in New York', async ({
  page,
  backoffice,
  endpoints,
  createContract,
  createDevice,
}) => {
  const contract = await createContract({ birthDate: '1984-06-14' });
  await page.clock.setSystemTime('2027-01-12T00:30:00+01:00');
  await registerContract(page, contract);
  await expectLetterScreen(page);
  const [letter] = await backoffice.listLetters(contract.policyNumber);
  await activateAccount(endpoints, letter, PASSWORD);
  const { page: newYorkPage } = await createDevice({ timezoneId: 'America/New_York' });
  await signIn(newYorkPage, { userId: letter.userId, password: PASSWORD });

  await openTab(newYorkPage, 'Profile');
  await pressRow(newYorkPage, 'profile.contract.types.full');

  await expect(newYorkPage.getByText('14 June 1984')).toBeVisible();
});

test('an activation whose response is lost succeeds on the second try', async ({
  page,
  backoffice,
  createContract,
}) => {
  const contract = await createContract();
  const letter = await openActivation(page, backoffice, contract);
  await page.route('**/activate', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitActivation(page, { ...letter, password: PASSWORD });
  await expectText(page, 'common.errors.network_unreachable');

  await pressButton(page, 'auth.activate.submit');
  await setUpPin(page);

  await expectHome(page);
});

test('a new letter requested after a wrong code is confirmed without a discard prompt', async ({
  page,
  backoffice,
  createContract,
}) => {
  const contract = await createContract();
  const letter = await openActivation(page, backoffice, contract);
  await submitActivation(page, { ...letter, activationCode: 'ACDE-FHJK-MNPR', password: PASSWORD });
  await pressButton(page, 'auth.requestNewLetter');

  await submitRegistration(page, contract);

  await expectText(page, 'auth.letter.alreadyRequested');
});
