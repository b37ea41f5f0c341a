import { createHmac } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Settings } from './settings';

const mac = (settings: Settings, text: string) =>
  createHmac('sha256', settings.SERVER_SECRET).update(text);

/** A hash that cannot be guessed from a copy of the database alone. */
export const keyedDigest = (settings: Settings, purpose: 'email' | 'subject', value: string) =>
  mac(settings, `${purpose}:${value}`).digest('hex');

const sealingKey = (settings: Settings) => mac(settings, 'sealing:').digest();

export const seal = (settings: Settings, text: string) =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(settings));

export async function unseal(settings: Settings, sealed: string) {
  return Buffer.from((await compactDecrypt(sealed, sealingKey(settings))).plaintext).toString();
}
