import { z } from 'zod/v3';
import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import type { Tag, TagInput } from '@/types/tag';
import { foldCase } from '../text';
import { createNameField, type FormSchema } from './fields';

/** `otherTags` leaves out the tag being edited, so that a rename may change only the case. */
export function createTagFormSchema(otherTags: readonly Tag[]): FormSchema<TagInput, TagInput> {
  const isUnique = (name: string): boolean =>
    otherTags.every((tag) => foldCase(tag.name) !== foldCase(name));
  return z.object({
    name: createNameField(MAX_TAG_NAME_LENGTH).refine(
      isUnique,
      'You already have a tag with this name.',
    ),
    color: z.string(),
  });
}
