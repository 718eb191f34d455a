import { z } from 'zod';
import type { Schemas } from '../../api/types';
import { requiredText, withMessage } from '../fieldSchemas';
import { SKILLS } from './skills';

const MAX_LINE_LENGTH = 80;

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function lineList(maxLineCount: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform(splitLines)
    .refine(
      (lines) => lines.length <= maxLineCount,
      withMessage('directory.listing.tooManyLines', { limit: maxLineCount }),
    )
    .refine(
      (lines) => lines.every((line) => line.length <= MAX_LINE_LENGTH),
      withMessage('directory.listing.lineTooLong', { limit: MAX_LINE_LENGTH }),
    );
}

export const listingSchema = z.object({
  description: requiredText(2000),
  skills: z.array(z.enum(SKILLS)).min(1),
  regions: z.string().trim().min(1).pipe(lineList(30)),
  certifications: lineList(20),
});

export function toListingValues(
  entry: Schemas['DirectoryEntry'] | undefined,
): z.input<typeof listingSchema> {
  return {
    description: entry?.description ?? '',
    skills: entry?.skills ?? [],
    regions: entry?.regions.join('\n') ?? '',
    certifications: entry?.certifications.join('\n') ?? '',
  };
}
