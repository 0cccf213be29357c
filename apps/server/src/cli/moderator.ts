import { emailSchema } from '@recycling/core/accounts/schemas';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { users } from '../features/accounts/tables';
import { OperatorError } from '../platform/errors';
import { withServices } from './with-services';

function parseEmail(typed: string): string {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return data;
}

export function addModeratorCommand(program: Command): void {
  const moderator = program
    .command('moderator')
    .description('give or take the moderator flag');

  moderator
    .command('add')
    .description('make a moderator, also of someone who has not signed in yet')
    .argument('<email>', 'their address', parseEmail)
    .action((email: string) =>
      withServices(async ({ db, clock }) => {
        const [user] = await db
          .insert(users)
          .values({ email, isModerator: true, createdAt: clock.now() })
          .onConflictDoUpdate({
            target: users.email,
            set: { isModerator: true },
          })
          .returning();
        console.log(
          user?.displayName
            ? `${email} (${user.displayName}) is a moderator.`
            : `${email} has no profile yet, and is a moderator from their first sign-in.`
        );
      })
    );

  moderator
    .command('remove')
    .description('take the flag away')
    .argument('<email>', 'their address', parseEmail)
    .action((email: string) =>
      withServices(async ({ db }) => {
        const changed = await db
          .update(users)
          .set({ isModerator: false })
          .where(eq(users.email, email))
          .returning();
        if (changed.length === 0)
          throw new OperatorError(`No account has the address ${email}.`);
        console.log(`${email} is not a moderator.`);
      })
    );
}
