import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

function findLatestCode(mailDirectory: string, address: string, text: string): string | undefined {
  const fileNames = existsSync(mailDirectory) ? readdirSync(mailDirectory).sort() : [];
  return fileNames
    .filter((fileName) => fileName.endsWith('.txt'))
    .map((fileName) => readFileSync(join(mailDirectory, fileName), 'utf8'))
    .filter((message) => message.startsWith(`To: ${address}\n`) && message.includes(text))
    .flatMap((message) => message.match(/^\w{4}-\w{4}$/m) ?? [])
    .at(-1);
}

export interface CodeRequest {
  address: string;
  /** Tells concurrent e-mails to one address apart. */
  expectedText?: string;
  /** Makes the server send the e-mail. */
  sendEmail(): unknown;
}

/** Returns the code of the e-mail that the development server writes after `sendEmail`. */
export async function receiveCode(
  mailDirectory: string,
  { address, expectedText = '', sendEmail }: CodeRequest,
): Promise<string> {
  const previousCode = findLatestCode(mailDirectory, address, expectedText);
  await sendEmail();
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const code = findLatestCode(mailDirectory, address, expectedText);
    if (code && code !== previousCode) {
      return code;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`no code for ${address} in ${mailDirectory} within ${TIMEOUT_MS} ms`);
}
