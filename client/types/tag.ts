import type { Timestamp } from './time';

export interface Tag {
  id: string;
  name: string;
  /** The light-mode hex value of one of `TAG_COLORS`. */
  color: string;
  createdAt: Timestamp;
}

export type TagInput = Pick<Tag, 'name' | 'color'>;
