/** Omits the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 10;

export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\-–—]/g, '').toUpperCase();
}

/** `7K2Q4-MXW9D` */
export function formatInviteCode(inviteCode: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middleIndex)}-${inviteCode.slice(middleIndex)}`;
}
