import { Argument, Option } from 'commander';

import { FAULTS, OUTCOMES } from '../../partner/scenario.mjs';
import { UsageError } from '../../stack/UsageError.mjs';
import { formatTable } from '../formatTable.mjs';

export function addPartnerCommand(program, partner) {
  program
    .command('partner')
    .description("choose what the telemedicine partner's stand-in does next")
    .addArgument(new Argument('[outcome]').choices(Object.keys(OUTCOMES)))
    .addOption(
      new Option('--fault <fault>', 'of bookings, cancellations and redemptions').choices(
        Object.keys(FAULTS),
      ),
    )
    .option('--delay-seconds <seconds>', 'of a late request or response', Number)
    .option('--wait-seconds <seconds>', 'until the doctor joins', Number)
    .option('--call-seconds <seconds>', 'until the doctor ends the call', Number)
    .option('--lead-seconds <seconds>', 'how long before its slot a visit starts', Number)
    .option('--redemption-seconds <seconds>', 'until the medicine is handed over', Number)
    .addHelpText('after', `\nOutcomes:\n${formatTable(Object.entries(OUTCOMES))}`)
    .addHelpText('after', `\nFaults:\n${formatTable(Object.entries(FAULTS))}`)
    .action(async (outcome, options) => {
      const scenario = await partner.updateScenario({ ...options, outcome });
      console.log(`${OUTCOMES[scenario.outcome]}.\n${formatTable(Object.entries(scenario))}`);
    });

  program
    .command('partner-visit')
    .description("make the partner's stand-in cancel or forget its newest open visit")
    .addArgument(new Argument('<action>').choices(['cancel', 'forget']))
    .action(async (action) => {
      const visit = (await partner.listVisits()).findLast(({ endedAt }) => !endedAt);
      if (!visit) throw new UsageError('The partner has no open visit.');
      await partner[`${action}Visit`](visit.idempotencyKey);
      console.log(`The partner has ${action === 'cancel' ? 'cancelled' : 'forgotten'} the visit.`);
    });
}
