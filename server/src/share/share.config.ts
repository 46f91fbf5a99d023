import { z } from 'zod';

const storeUrlSchema = z.url({ protocol: /^https$/ }).optional();
const fingerprintSchema = z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/);

export const shareSettings = {
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(value => value.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
    .pipe(z.array(fingerprintSchema))
    .optional(),
};
