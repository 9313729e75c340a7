import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, because an id also names a file on a case-insensitive file system. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);
