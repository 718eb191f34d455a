import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { createDemoClient } from '../demo/users';
import { ingestKey, serverUrl } from '../environment';
import { runCommand } from './command';
import { parseRecording } from './recording';
import { sendSimulatedEvents } from './simulation';

const BATCH_SIZE = 1000;

runCommand('npm run replay -- <recording.csv>', async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Expected the path of one file, got ${positionals.length} arguments.`);
  }
  const events = parseRecording(await readFile(positionals[0], 'utf8'), Date.now());
  const ingestApi = createDemoClient(serverUrl, ingestKey);

  console.log(`Replaying ${events.length} strokes, ending now.`);
  for (let startIndex = 0; startIndex < events.length; startIndex += BATCH_SIZE) {
    const batch = events.slice(startIndex, startIndex + BATCH_SIZE);
    console.log(JSON.stringify(await sendSimulatedEvents(ingestApi, batch)));
  }
});
