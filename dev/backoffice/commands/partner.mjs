import { Argument } from 'commander';

import { OUTCOMES } from '../../partner/scenario.mjs';
import { formatTable } from '../formatTable.mjs';

export function addPartnerCommand(program, partner) {
  program
    .command('partner')
    .description("choose what the telemedicine partner's stand-in does next")
    .addArgument(new Argument('[outcome]').choices(Object.keys(OUTCOMES)))
    .option('--wait-seconds <seconds>', 'until the doctor joins', Number)
    .option('--call-seconds <seconds>', 'until the doctor ends the call', Number)
    .option('--lead-seconds <seconds>', 'how long before its slot a visit starts', Number)
    .option('--redemption-seconds <seconds>', 'until the medicine is handed over', Number)
    .addHelpText('after', `\nOutcomes:\n${formatTable(Object.entries(OUTCOMES))}`)
    .action(async (outcome, durations) => {
      const scenario = await partner.updateScenario({ ...durations, outcome });
      console.log(`${OUTCOMES[scenario.outcome]}.\n${formatTable(Object.entries(scenario))}`);
    });
}
