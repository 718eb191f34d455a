import { z } from 'zod';
import { passwordConfirmationSchema } from '../../utils/accounts/schemas';
import { requiredEmail, requiredText } from '../../utils/fieldSchemas';
import { MIN_PASSWORD_LENGTH } from './schemas';

const newPassword = z.string().min(MIN_PASSWORD_LENGTH);

export const passwordChangeSchema = passwordConfirmationSchema.extend({ newPassword });

export const resetRequestSchema = z.object({ email: requiredEmail() });

export const passwordResetSchema = z.object({ code: requiredText(100), newPassword });
