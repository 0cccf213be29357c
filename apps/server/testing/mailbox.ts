import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The newest sign-in code that a server without SMTP wrote for this address. */
export function latestCode(dataDir: string, email: string): string {
  const folder = path.join(dataDir, 'mail');
  for (const name of readdirSync(folder)
    .filter((file) => file.endsWith('.eml'))
    .sort()
    .reverse()) {
    const mail = readFileSync(path.join(folder, name), 'utf8');
    if (mail.includes(`To: ${email.trim().toLowerCase()}`))
      return /^Subject:.*?(\d{6})/m.exec(mail)![1]!;
  }
  throw new Error(`No mail for ${email}`);
}
