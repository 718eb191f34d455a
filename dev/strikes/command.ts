import { z } from 'zod';

import { NetworkError } from '../../src/api/errors';
import { serverUrl } from '../environment';

function describeFailure(error: Error): string {
  if (error instanceof NetworkError) {
    return `No server answers at ${serverUrl}. Start it with "npm run dev".`;
  }
  return error instanceof z.ZodError ? z.prettifyError(error) : error.message;
}

/** Prints a failure of `command` with the usage line, and no stack trace. */
export function runCommand(usage: string, command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(`${describeFailure(error)}\nUsage: ${usage}`);
    process.exitCode = 1;
  });
}
