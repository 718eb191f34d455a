import { z } from 'zod';
import { optionalEmail, optionalText, requiredEmail, requiredText } from '../fieldSchemas';
import { LANGUAGES } from '../language';

export const passwordConfirmationSchema = z.object({ password: z.string().min(1) });

export const companySchema = z.object({
  name: requiredText(200),
  registrationNumber: optionalText(100),
  country: optionalText(2),
  address: optionalText(500),
  phone: optionalText(50),
  email: optionalEmail(),
  website: optionalText(200),
});

export const profileSchema = z.object({ displayName: requiredText(200) });

export const emailChangeSchema = passwordConfirmationSchema.extend({ email: requiredEmail() });

export const codeSchema = z.object({ code: requiredText(100) });

export const orderDeclineSchema = z.object({ reason: requiredText(500) });

export const invitationSchema = z.object({
  kind: z.enum([
    'technician',
    'company_admin',
    'site_customer',
    'site_company',
    'site_professional',
    'site_viewer',
  ]),
  email: requiredEmail(),
  language: z.enum(LANGUAGES),
});
