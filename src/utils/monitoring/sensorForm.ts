import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { requiredText, withMessage } from '../fieldSchemas';

export const SENSOR_CONNECTIONS = ['thingsStack', 'json'] as const;

export const sensorSchema = z
  .object({
    name: requiredText(200),
    connection: z.enum(SENSOR_CONNECTIONS),
    // A device's label often prints its EUI in groups.
    deviceEui: z.string().transform((text) => text.replace(/[\s:-]/g, '')),
    countField: requiredText(100),
    earthField: requiredText(100),
    faultField: requiredText(100),
  })
  .refine(
    ({ connection, deviceEui }) => connection === 'json' || /^[\da-f]{16}$/i.test(deviceEui),
    {
      ...withMessage('monitoring.editor.invalidEui'),
      path: ['deviceEui'],
    },
  )
  .transform(({ connection, deviceEui, ...fields }): Schemas['SensorInput'] =>
    connection === 'json' ? fields : { ...fields, deviceEui },
  );

export function getSensorFormValues(sensor?: Schemas['Sensor']): z.input<typeof sensorSchema> {
  return {
    name: sensor?.name ?? '',
    connection: sensor && !sensor.deviceEui ? 'json' : 'thingsStack',
    deviceEui: sensor?.deviceEui ?? '',
    countField: sensor?.countField ?? 'strike_count',
    earthField: sensor?.earthField ?? 'earth_ohm',
    faultField: sensor?.faultField ?? 'fault',
  };
}
