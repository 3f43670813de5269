import { parseArgs } from 'node:util';
import { attempt, camelCase, mapKeys } from 'es-toolkit';
import { z } from 'zod';
import { isCurrency } from '@pleat/core/money/currency';
import { SetupError } from '../settings.ts';

const usage = `Usage: npm run catalog:import -- FILE [options]
  --currency CODE      the currency of prices that name none, such as USD
  --store-url URL      the shop's address, for Shopify and WooCommerce files
  --dry-run            read the file and report, without a database
  --store-name NAME    the store's name as members see it
  --source NAME        keeps this feed apart from the same store's other feeds
  --encoding NAME      for a file that is not UTF-8, such as windows-1252
  --decimal-mark MARK  "." or ",", for a file whose prices leave it open`;

const optionsSchema = z.object({
  currency: z.string().trim().toUpperCase().refine(isCurrency, '--currency must be an ISO 4217 code.').optional(),
  storeUrl: z
    .url({ protocol: /^https?$/, error: '--store-url must be an http:// or https:// address.' })
    .transform((url) => url.replace(/\/*([?#].*)?$/, ''))
    .optional(),
  dryRun: z.boolean().default(false),
  storeName: z.string().trim().min(1, '--store-name must not be empty.').optional(),
  source: z.string().trim().max(100, '--source must be 100 characters at most.').optional(),
  encoding: z
    .string()
    .refine((name) => !attempt(() => new TextDecoder(name))[0], '--encoding is not a known encoding.')
    .optional(),
  decimalMark: z.enum(['.', ','], '--decimal-mark must be "." or ",".').optional(),
});

const text = { type: 'string' } as const;
const options = {
  currency: text,
  'store-url': text,
  'dry-run': { type: 'boolean' },
  'store-name': text,
  source: text,
  encoding: text,
  'decimal-mark': text,
} as const;

export const readArguments = (args: string[]): z.infer<typeof optionsSchema> & { file: string } => {
  const refusal = (cause: string): SetupError => new SetupError(`${cause}\n\n${usage}`);
  const [error, parsed] = attempt(() => parseArgs({ args, options, allowPositionals: true }));
  if (!parsed) throw refusal((error as Error).message);
  const [file, ...more] = parsed.positionals;
  if (!file || more.length > 0) throw refusal('Name one file.');
  const result = optionsSchema.safeParse(mapKeys(parsed.values, (_value, flag) => camelCase(flag)));
  if (!result.success) throw refusal(result.error.issues.map(({ message }) => message).join('\n'));
  return { ...result.data, file };
};
