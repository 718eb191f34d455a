import { z } from 'zod';

import type { Installation, Schemas } from '../../api/types';
import {
  optionalChoice,
  optionalDate,
  optionalNumber,
  optionalText,
  requiredText,
  withMessage,
} from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { createPhotoValues, photosSchema } from './photoFields';
import { counterReadingSchema, MAX_NOTE_LENGTH } from './sharedFields';

export const INSTALLATION_TYPES = [
  'ese_rod',
  'single_rod',
  'franklin_rod',
  'mesh',
  'shielded_room',
  'surge_protector',
] as const;
export const STANDARDS = ['iec_62305', 'nf_c_17_102', 'other'] as const;
export const COMMON_EQUIVALENT_STANDARDS = ['UNE 21186', 'NP 4426', 'NBR 5419', 'NFPA 780'];
export const PROTECTION_LEVELS = ['I', 'II', 'III', 'IV'] as const;
export const INSPECTION_INTERVALS = [6, 12, 24] as const;
export const MAX_TEST_POINT_COUNT = 60;
export const MAX_COMPONENT_COUNT = 100;

const testPointsSchema = z
  .array(z.object({ id: z.string(), name: requiredText(60) }))
  .superRefine((testPoints, context) => {
    const names = testPoints.map(({ name }) => name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) < index) {
        const message = withMessage('installations.errors.duplicateTestPoint');
        context.addIssue({ code: 'custom', path: [index, 'name'], ...message });
      }
    });
  });

export const installationFormSchema = z
  .object({
    type: optionalChoice(INSTALLATION_TYPES).pipe(z.enum(INSTALLATION_TYPES)),
    name: optionalText(120),
    standard: optionalChoice(STANDARDS).pipe(z.enum(STANDARDS)),
    equivalentStandard: optionalText(80),
    standardEdition: optionalText(40),
    level: optionalChoice(PROTECTION_LEVELS),
    maker: optionalText(120),
    model: optionalText(120),
    deltaTUs: optionalNumber({ min: 1, max: 200 }),
    mastHeightM: optionalNumber({ min: 0.1, max: 300 }),
    hasRadioactiveHead: z.boolean(),
    hasSurgeProtector: z.boolean(),
    hasCounter: z.boolean(),
    counterReading: counterReadingSchema,
    installedOn: optionalDate(),
    lastInspectionOn: optionalDate(),
    inspectionIntervalMonths: z.literal(INSPECTION_INTERVALS),
    earthTestPoints: testPointsSchema,
    components: z.array(
      z.object({
        name: requiredText(200),
        quantity: optionalNumber({ min: 1, max: 9999, isInteger: true }),
      }),
    ),
    photos: photosSchema,
    note: optionalText(MAX_NOTE_LENGTH),
  })
  .refine(
    ({ inspectionIntervalMonths, level }) =>
      inspectionIntervalMonths !== 24 || level === 'III' || level === 'IV',
    {
      path: ['inspectionIntervalMonths'],
      ...withMessage('installations.errors.intervalNeedsLevel'),
    },
  );

export type InstallationFormValues = z.input<typeof installationFormSchema>;
export type InstallationFormOutput = z.output<typeof installationFormSchema>;

export function isRod(type: InstallationFormValues['type']): boolean {
  return type === 'ese_rod' || type === 'single_rod' || type === 'franklin_rod';
}

/** Whether the type carries lightning current to earth, and so can have a counter. */
export function isExternalSystem(type: InstallationFormValues['type']): boolean {
  return isRod(type) || type === 'mesh';
}

export function createInstallationFormValues(
  installation: Installation | undefined,
  { formatInput }: Formatter,
): InstallationFormValues {
  return {
    type: installation?.type ?? '',
    name: installation?.name ?? '',
    standard: installation?.standard ?? '',
    equivalentStandard: installation?.equivalentStandard ?? '',
    standardEdition: installation?.standardEdition ?? '',
    level: installation?.level ?? '',
    maker: installation?.maker ?? '',
    model: installation?.model ?? '',
    deltaTUs: formatInput(installation?.deltaTUs),
    mastHeightM: formatInput(installation?.mastHeightM),
    hasRadioactiveHead: installation?.hasRadioactiveHead ?? false,
    hasSurgeProtector: installation?.hasSurgeProtector ?? true,
    hasCounter: installation?.hasCounter ?? true,
    counterReading: formatInput(installation?.counterReading),
    installedOn: installation?.installedOn ?? '',
    lastInspectionOn: installation?.lastInspectionOn ?? '',
    inspectionIntervalMonths: installation?.inspectionIntervalMonths ?? 12,
    earthTestPoints: installation?.earthTestPoints ?? [],
    components: (installation?.components ?? []).map(({ name, quantity }) => ({
      name,
      quantity: formatInput(quantity),
    })),
    photos: createPhotoValues(installation?.photos),
    note: installation?.note ?? '',
  };
}

/** An unchanged counter reading keeps its time, so that it cannot replace a later reading. */
export function buildInstallationInput(
  values: InstallationFormOutput,
  siteId: string,
  original: Installation | undefined,
): Schemas['InstallationInput'] {
  const isNewReading =
    values.counterReading !== undefined && values.counterReading !== original?.counterReading;
  const counterReadAt = isNewReading ? new Date().toISOString() : original?.counterReadAt;
  return { ...values, siteId, counterReadAt };
}
