import { Command } from 'commander';

const INDENT = 16;

export const doctorCommand = new Command('doctor')
  .description(
    'check settings, disk, database, routing, mail and the public address, and say how to mend each',
  )
  .option('--mail-to <address>', 'also send a test mail')
  .action(async ({ mailTo }: { mailTo?: string }) => {
    const { examine } = await import('../doctor/doctor');
    for (const { verdict, subject, found, remedy } of await examine(process.env, mailTo)) {
      console.log(`${verdict.padEnd(6)}${subject}`.padEnd(INDENT) + found);
      if (remedy) console.log(' '.repeat(INDENT) + remedy);
      if (verdict === 'FAIL') process.exitCode = 1;
    }
  });
