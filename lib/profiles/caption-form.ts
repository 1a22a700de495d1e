import * as z from 'zod/mini';

import { limits } from '@/lib/api/generated/limits';
import { buildTextSchema } from '@/lib/forms/validation';

export const captionFormSchema = z.object({
  caption: buildTextSchema(limits.GalleryPhotoUpdate.caption),
});
