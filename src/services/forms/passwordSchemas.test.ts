import { newPasswordSchema } from './passwordSchemas';

it('counts the letters of a new password, and not their separate diacritics', () => {
  expect(newPasswordSchema.safeParse('mậtkhẩu'.normalize('NFD')).success).toBe(false);
});
