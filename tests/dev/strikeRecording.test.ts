import { parseRecording } from '../../dev/strikes/recording';

const HEADER = 'unixtime,latitude,longitude,peak_current,cloud_indicator';
const END_TIME_MS = Date.parse('2027-06-15T10:00:00Z');

it('shifts the strokes so that the last one occurs at the end time', () => {
  const events = parseRecording(`${HEADER}\n1060,60.5,25,4,1\r\n1000,61,26,-62,0\n`, END_TIME_MS);

  expect(events).toMatchObject([
    { time: '2027-06-15T09:59:00.000Z', lat: 61, intensityKA: -62, dischargeType: 'ground' },
    { time: '2027-06-15T10:00:00.000Z', lat: 60.5, intensityKA: 4, dischargeType: 'cloud' },
  ]);
});

it('names the line and the column of an empty cell', () => {
  expect(() => parseRecording(`${HEADER}\n1000,,26,-62,0`, END_TIME_MS)).toThrow(
    'line 2 has no number in latitude',
  );
});
