import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '../limits';
import { createFieldError } from './fieldError';

export const currentPasswordSchema = z
  .string()
  .min(1, createFieldError('common.validation.required'));

export const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .min(
    MIN_PASSWORD_LENGTH,
    createFieldError('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
  );
