import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 128 };

const NOT_AN_EMAIL = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .pipe(z.email(NOT_AN_EMAIL));

const passwordSchema = (missing: string, minLength: number) =>
  z
    .string(missing)
    .min(minLength, missing)
    .max(PASSWORD_LENGTH.max, `A password can have at most ${PASSWORD_LENGTH.max} characters.`);

export const typedPasswordSchema = passwordSchema('Enter your password.', 1);

export const newPasswordSchema = passwordSchema(
  `Choose a password of at least ${PASSWORD_LENGTH.min} characters.`,
  PASSWORD_LENGTH.min,
);
