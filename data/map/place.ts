import { z } from 'zod';

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Place = z.infer<typeof placeSchema>;

/** Somewhere that an item happens. It may have a name, a pin, or both. */
export type Venue = { name: string; place: Place | null };

export type Destination = { city: string; countryCode: string };
