// Copies texts from the app to the server, so that screens and PDFs use the same words.
import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '../../src/utils/language';
import { buildServerMessages, getServerMessagesPath } from './convert';

for (const language of LANGUAGES) {
  const json = JSON.stringify(buildServerMessages(language), null, 2);
  writeFileSync(getServerMessagesPath(language), `${json}\n`);
}
