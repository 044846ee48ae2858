import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
} from '@data/schemas/account';

it('trims an email and lowers its case', () => {
  expect(emailSchema.parse(' Ana@Example.com')).toBe('ana@example.com');
});

it('accepts a password of 72 bytes', () => {
  expect(newPasswordSchema.safeParse('я'.repeat(36)).success).toBe(true);
});

it('refuses a password of more than 72 bytes', () => {
  expect(
    newPasswordSchema.safeParse('я'.repeat(37)).error.issues[0].message,
  ).toMatch(/^Password is too long/);
});

it('accepts a code that was pasted with spaces', () => {
  expect(codeSchema.parse(' 012 345')).toBe('012345');
});
