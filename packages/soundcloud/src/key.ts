import { type InferType, object, string } from 'yup';

function keyPart(name: string) {
  return string()
    .trim()
    .required(`Enter the ${name}.`)
    .matches(/^[!-~]{1,200}$/, {
      message: `That is not a ${name}. Copy it again from SoundCloud.`,
      excludeEmptyString: true,
    });
}

/** Trims what was pasted. Its messages are fit to show, and never quote the key. */
export const soundCloudKeySchema = object({
  clientId: keyPart('client id'),
  clientSecret: keyPart('client secret'),
});
export type SoundCloudKey = InferType<typeof soundCloudKeySchema>;
