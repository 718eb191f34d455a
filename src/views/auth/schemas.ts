import { z } from 'zod';
import { optionalText, requiredEmail, requiredText } from '../../utils/fieldSchemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 72;
export const ACCOUNT_TYPES = ['customer', 'professional'] as const;

export const signInSchema = z.object({
  email: requiredEmail(),
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

/** An invitation can be to a site, so a professional who has one may still name a company. */
export const signUpSchema = z
  .object({
    accountType: z.enum(ACCOUNT_TYPES),
    displayName: requiredText(200),
    email: requiredEmail(),
    password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
    companyName: optionalText(200),
    invitationCode: optionalText(100),
  })
  .transform((input) => ({
    ...input,
    companyName: input.accountType === 'professional' ? input.companyName : undefined,
  }));
