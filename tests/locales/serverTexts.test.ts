import { readFileSync } from 'node:fs';

import { buildServerMessages, getServerMessagesPath } from '../../dev/serverTexts/convert';
import { LANGUAGES } from '../../src/utils/language';

test.each(LANGUAGES)('the server has the output of `npm run generate:texts` in %s', (language) => {
  const storedMessages = JSON.parse(readFileSync(getServerMessagesPath(language), 'utf8'));

  expect(storedMessages).toEqual(buildServerMessages(language));
});
