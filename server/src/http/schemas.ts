import { z } from 'zod';
import { id } from '@pleat/core/records/fields';

export const idParams = z.object({ id });

export const noContent = { 204: z.undefined() };
