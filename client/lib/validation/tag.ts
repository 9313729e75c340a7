import { z } from 'zod/mini';
import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import type { Tag, TagInput } from '@/types/tag';
import { foldCase } from '../text';
import { createNameField } from './fields';

/** `otherTags` leaves out the tag being edited, so that a rename may change only the case. */
export function createTagFormSchema(otherTags: readonly Tag[]): z.ZodMiniType<TagInput, TagInput> {
  const isUnique = (name: string): boolean =>
    otherTags.every((tag) => foldCase(tag.name) !== foldCase(name));
  return z.object({
    name: createNameField(MAX_TAG_NAME_LENGTH).check(
      z.refine(isUnique, 'You already have a tag with this name.'),
    ),
    color: z.string(),
  });
}
