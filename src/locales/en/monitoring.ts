export const monitoring = {
  title: 'Monitoring',
  lastData: 'Last data: {{time}}',
  noData: 'No data yet',
  sources: {
    lightning: 'Lightning, accurate to about {{distance}}',
    forecast: 'Forecasts, on a grid of about {{distance}}',
    live: 'Live',
    down: 'No data',
    uncovered: 'Hazards that no source covers here',
  },
  forecast: {
    title: 'Next 12 hours',
    expected: 'Expected {{start}} – {{end}}',
    notExpected: 'Not expected',
    notCovered: 'Unknown: not covered here',
  },
  checks: {
    title: 'After the storm',
    counterIncrease: 'Strike counter increased',
  },
  readings: {
    strike_count: 'Strike count',
    earth_ohm: 'Earth resistance',
    fault: 'Fault',
  },
  sensors: {
    title: 'Sensors',
    pair: 'Pair a sensor',
    empty:
      'Pair a connected strike counter or earth monitor to follow this installation between inspections.',
    chart: 'Chart',
    faultSince: 'Detected: {{time}}',
    unmatchedTitle: 'The last message had no valid reading',
    unmatchedFields: 'Compare the sensor’s settings with the fields received: {{fields}}',
    emptyPayload: 'It had no fields. Check the device’s payload formatter.',
    tested: 'The connection works. Simulated message received: {{time}}',
  },
  editor: {
    title: 'Sensor settings',
    name: 'Sensor name',
    connection: 'Connection',
    thingsStack: 'LoRaWAN, through The Things Stack',
    json: 'JSON, from the device or its platform',
    euiHint: 'Printed on the device’s label.',
    invalidEui: 'Enter 16 characters, from 0 to 9 and A to F.',
    fields: 'Field names',
    fieldsHint:
      'Enter each name as it appears in the sensor’s messages, such as “pulse”. Leave unchanged those that it does not send.',
  },
  key: {
    create: 'Pair and show the key',
    title: 'This key is shown only once',
    message:
      'Copy or share it before you leave. Anyone who has it can send readings for this installation.',
    thingsStack:
      'In The Things Stack, add a custom JSON webhook with this address and header, and enable uplink messages.',
    json: 'Have the device post its JSON readings to this address with this header, at least once a day.',
    url: 'Address',
    header: 'Authorization header',
  },
  revocation: {
    action: 'Remove and revoke the key',
    title: 'Remove {{name}}?',
    message:
      'Its key stops working at once and its charts go. Counter values and past alerts stay in the site’s history.',
  },
  health: {
    title: 'Data sources',
    expectedInterval: 'Counts as down after',
    gap: 'Gap in the data',
    failures: {
      unreachable: 'The source did not answer correctly',
      unauthorized: 'The source refused the server’s credentials',
      throttled: 'The request quota is used up',
      malformed: 'The source’s data could not be read',
    },
    missing: {
      lightning: 'No lightning source',
      forecast: 'No forecast source',
      message: 'Sites are not covered until one is set in the server’s configuration.',
    },
  },
} as const;
