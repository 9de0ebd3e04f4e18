import { InvalidArgumentError, Option } from 'commander';

import { createPolicyNumberArgument, parseCents } from './arguments.mjs';
import { UsageError } from '../../stack/UsageError.mjs';

const TARIFF_FLAGS = '--tariff <name:cover[:beihilfe[:deductible[:refund]]]>';
const TARIFF_DESCRIPTION = 'two percentages and two amounts in euros, such as "Komfort:30:70"';

function parseTariff(value) {
  const [name, cover, beihilfe = '0', deductible = '0', refund = '0', ...rest] = value.split(':');
  const cents = [deductible, refund].map(parseCents);
  const hasPercentages = [cover, beihilfe].every((text) => /^\d+$/.test(text));
  if (!hasPercentages || cents.includes(null) || rest.length > 0) {
    throw new InvalidArgumentError(
      'Expected a tariff such as Komfort:30:70 or K600:100:0:600:900.',
    );
  }
  return {
    name,
    coveragePercent: Number(cover),
    beihilfePercent: Number(beihilfe),
    deductibleCents: cents[0],
    premiumRefundCents: cents[1],
  };
}

function addContractCommand(program, backoffice) {
  program
    .command('contract')
    .description('add or replace a contract; it keeps its co-insured persons')
    .addArgument(createPolicyNumberArgument())
    .requiredOption('--given-name <name>', "the policyholder's given name")
    .requiredOption('--surname <name>', "the policyholder's surname")
    .requiredOption('--birth-date <date>', 'as YYYY-MM-DD')
    .option('--street <street>', 'with house number', 'Königstraße 1')
    .option('--postcode <postcode>', 'five digits', '01097')
    .option('--city <city>', 'town or city', 'Dresden')
    .addOption(
      new Option('--type <type>', 'the contract type')
        .choices(['full', 'supplementary', 'abroadOnly'])
        .default('full'),
    )
    .option('--ends-on <date>', 'the last day of cover, as YYYY-MM-DD (default: the stored one)')
    .option('--no-ends-on', 'remove the stored last day')
    .option(TARIFF_FLAGS, `${TARIFF_DESCRIPTION} (default: the stored one)`, parseTariff)
    .option('--no-tariff', 'remove the stored tariff')
    .option('--tariffs-valid-from <date>', 'the first day of the tariffs (default: today)')
    .option('--no-telemed', 'exclude online doctor visits from a full contract')
    .action(async (policyNumber, { type, telemed, endsOn, tariff, ...policyholder }) => {
      await backoffice.putContract({
        ...policyholder,
        policyNumber,
        contractType: type,
        telemedEligible: type === 'full' && telemed,
        endsOn: endsOn === false ? null : endsOn,
        tariff: tariff === false ? null : tariff,
      });
      const details = [
        policyNumber,
        policyholder.surname,
        policyholder.birthDate,
        policyholder.postcode,
      ];
      console.log(`Saved the contract. Register with: ${details.join(', ')}`);
    });
}

function addCoInsuredCommands(program, backoffice) {
  async function putCoInsuredPersons(contract, coInsuredPersons) {
    await backoffice.putContract({ ...contract, coInsuredPersons });
    const labels = coInsuredPersons.map(({ id, givenName }) => `${givenName} (${id})`);
    console.log(`Co-insured: ${labels.join(', ') || 'nobody'}`);
  }

  program
    .command('insure')
    .description('add or replace a co-insured person')
    .addArgument(createPolicyNumberArgument())
    .requiredOption('--id <id>', "the insurer's id of the person")
    .requiredOption('--given-name <name>', "the person's given name")
    .option('--surname <name>', "the person's surname (default: the policyholder's)")
    .requiredOption('--birth-date <date>', 'as YYYY-MM-DD')
    .addOption(
      new Option('--relation <relation>', 'to the policyholder')
        .choices(['partner', 'child', 'other'])
        .default('child'),
    )
    .option(TARIFF_FLAGS, TARIFF_DESCRIPTION, parseTariff)
    .option('--no-telemed', 'exclude online doctor visits')
    .action(async (policyNumber, { telemed, ...fields }) => {
      const contract = await backoffice.getContract(policyNumber);
      const telemedEligible = contract.contractType === 'full' && telemed;
      const personsById = new Map(contract.coInsuredPersons.map((person) => [person.id, person]));
      personsById.set(fields.id, { surname: contract.surname, telemedEligible, ...fields });
      await putCoInsuredPersons(contract, [...personsById.values()]);
    });

  program
    .command('uninsure')
    .description('remove a co-insured person')
    .addArgument(createPolicyNumberArgument())
    .requiredOption('--id <id>', "the insurer's id of the person")
    .action(async (policyNumber, { id }) => {
      const contract = await backoffice.getContract(policyNumber);
      const remainingPersons = contract.coInsuredPersons.filter((person) => person.id !== id);
      if (remainingPersons.length === contract.coInsuredPersons.length) {
        throw new UsageError(`No co-insured person of ${policyNumber} has the id ${id}.`);
      }
      await putCoInsuredPersons(contract, remainingPersons);
    });
}

export function addContractCommands(program, backoffice) {
  addContractCommand(program, backoffice);
  addCoInsuredCommands(program, backoffice);
}
