import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose an accented letter. */
const asTyped = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(asTyped(password));

/** Takes as long without a stored hash, so the time does not tell who has an account. */
export const passwordMatches = async (
  password: string,
  storedHash: string | undefined,
): Promise<boolean> => {
  if (!storedHash) {
    await hashPassword(password);
    return false;
  }
  return verify(storedHash, asTyped(password));
};
