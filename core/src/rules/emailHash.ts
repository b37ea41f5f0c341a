import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** What a contacts match compares. Phone and server must tidy an address in the same way. */
export const emailHash = (email: string) =>
  bytesToHex(
    sha256(
      email
        .normalize('NFKC')
        .replace(/[\s\p{Cf}]/gu, '')
        .toLowerCase()
        .replace(/^mailto:/, ''),
    ),
  );
