import { z } from 'zod';

import { typedPlacesSchema } from '../groups/schema';
import { optionalText, requiredText } from '../text/schemas';
import type { PackageFields } from './records';

export const MAX_PACKAGES = 50;
export const MAX_INCLUDES_LENGTH = 1000;

export const packageFieldsSchema = z.object({
  name: requiredText(40, 'Give it a name'),
  includes: optionalText(MAX_INCLUDES_LENGTH),
  bought: typedPlacesSchema.out,
}) satisfies z.ZodType<PackageFields>;

export const packageFormSchema = packageFieldsSchema.extend({ bought: typedPlacesSchema });
