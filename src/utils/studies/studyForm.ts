import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Site } from '../../api/types';
import { optionalText, withMessage } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { conventionalSchema, createConventionalValues } from './conventionalForm';
import { createInitialEseValues, duplicateEseValues, eseSchema } from './eseForm';
import { createLevelValues, levelSchema } from './levelForm';
import { createRiskValues, riskSchema } from './riskForm';
import { MAX_NAME_LENGTH } from './sharedFields';
import { suggestInputs } from './suggestedInputs';
import type { Study, StudyKind } from './types';

/** What a preview needs. */
export const definitionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('level'), inputs: levelSchema }),
  z.object({ kind: z.literal('ese'), inputs: eseSchema }),
  z.object({ kind: z.literal('conventional'), inputs: conventionalSchema }),
  z.object({ kind: z.literal('risk'), inputs: riskSchema }),
]);

/** What saving needs: a typed Ng must also name its source. */
export const studySchema = definitionSchema
  .and(z.object({ name: optionalText(MAX_NAME_LENGTH) }))
  .refine(({ inputs }) => !('flashDensity' in inputs) || inputs.flashDensitySource !== undefined, {
    path: ['inputs', 'flashDensitySource'],
    ...withMessage('studies.flashDensity.sourceRequired'),
  });

export type StudyValues = z.input<typeof studySchema>;

export interface StudyContext {
  kind: StudyKind;
  site: Site;
  /** The site's studies, newest first. */
  studies: readonly Study[];
  /** The study to duplicate. */
  source?: Study;
}

export function createStudyValues(
  { kind, site, studies, source }: StudyContext,
  format: Formatter,
  t: TFunction,
): StudyValues {
  const suggested = suggestInputs(site, studies);
  const name = source?.name ?? '';
  switch (kind) {
    case 'level':
      return {
        kind,
        name,
        inputs: createLevelValues(source?.kind === kind ? source.inputs : suggested, format),
      };
    case 'conventional':
      return {
        kind,
        name,
        inputs: createConventionalValues(source?.kind === kind ? source.inputs : suggested, format),
      };
    case 'risk':
      return {
        kind,
        name,
        inputs: createRiskValues(source?.kind === kind ? source.inputs : suggested, format),
      };
    case 'ese':
      return {
        kind,
        name,
        inputs:
          source?.kind === kind
            ? duplicateEseValues(site, source.inputs, format, t)
            : createInitialEseValues(site, suggested.level, format, t),
      };
  }
}
