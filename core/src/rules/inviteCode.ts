/** Crockford's base 32, which leaves out the letters that are misread as digits. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 14;

const WHOLE_CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** The code in what someone typed or pasted: the code in any case or spacing, its link, or a whole message. */
export function inviteCodeIn(text: string): string | null {
  const plain = text.normalize('NFKC').toUpperCase();
  const code = (/\/I\/([0-9A-Z-]+)/.exec(plain)?.[1] ?? plain)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code) ? code : null;
}

export const invitePath = (code: string) => `/i/${code}`;

export const inviteCodeLabel = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;
