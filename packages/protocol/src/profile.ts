import { type InferType, object, string } from 'yup';
import { LIMITS } from './limits.ts';
import { cleanText } from './text.ts';

/** Letters, digits, `_` and `-` only, so an id is safe in a file name, a DNS record or a track id. */
export const idSchema = string()
  .required()
  .max(LIMITS.idLength)
  .matches(/^[\w-]+$/);

/** Counts code points, so that an emoji is not two characters. Check it after `cleanText`. */
export const displayNameSchema = string()
  .required('Enter a name.')
  .test(
    'length',
    `Use ${LIMITS.nameLength} characters or fewer.`,
    (name = '') => [...name].length <= LIMITS.nameLength,
  )
  .test(
    'plain',
    'Use plain text, on one line.',
    (name = '') => name === cleanText(name),
  );

export const profileSchema = object({
  deviceId: idSchema,
  displayName: displayNameSchema,
});
export type Profile = InferType<typeof profileSchema>;
