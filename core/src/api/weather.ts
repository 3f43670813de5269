import { z } from 'zod';

/** Degrees Celsius, and a chance of rain from 0 to 100. */
export const weatherSchema = z.object({
  high: z.number().min(-90).max(60),
  low: z.number().min(-90).max(60),
  rainChance: z.number().min(0).max(100),
});
export type Weather = z.infer<typeof weatherSchema>;

/** The forecast's licence asks for its source to be shown, and linked, beside it. */
export const forecastSchema = weatherSchema.extend({ source: z.object({ name: z.string(), url: z.url().nullable() }) });
export type Forecast = z.infer<typeof forecastSchema>;
