import { z } from 'zod';

import type { Schemas } from '../../src/api/types';

const numberCell = z.string().trim().min(1).pipe(z.coerce.number());

/** The columns of the Finnish Meteorological Institute's stroke files. Other columns are ignored. */
const rowSchema = z.object({
  unixtime: numberCell,
  latitude: numberCell,
  longitude: numberCell,
  peak_current: numberCell.optional(),
  cloud_indicator: numberCell.optional(),
});

function parseRows(csvText: string): z.output<typeof rowSchema>[] {
  // Every cell is a number, so none is quoted.
  const [columnNames, ...lines] = csvText
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return lines.map((cells, lineIndex) => {
    const row = Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]));
    const { data, error } = rowSchema.safeParse(row);
    if (error) {
      throw new Error(`line ${lineIndex + 2} has no number in ${error.issues[0].path.join('.')}`);
    }
    return data;
  });
}

/** Returns the strokes in time order, shifted so that the last one occurs at `endTimeMs`. */
export function parseRecording(csvText: string, endTimeMs: number): Schemas['WeatherEventInput'][] {
  const rows = parseRows(csvText).sort((first, second) => first.unixtime - second.unixtime);
  const shiftMs = endTimeMs - (rows.at(-1)?.unixtime ?? 0) * 1000;
  return rows.map((row, index) => ({
    // Distinct strokes can share a time and a position.
    externalId: `${endTimeMs}-${index}`,
    kind: 'strike',
    lat: row.latitude,
    lng: row.longitude,
    time: new Date(row.unixtime * 1000 + shiftMs).toISOString(),
    intensityKA: row.peak_current,
    dischargeType: row.cloud_indicator ? 'cloud' : 'ground',
  }));
}
