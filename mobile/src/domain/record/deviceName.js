import * as z from 'zod';

export const MAX_DEVICE_NAME_LENGTH = 30;

export const deviceNameSchema = z.object({
  name: z.string().trim().min(1).max(MAX_DEVICE_NAME_LENGTH),
});

export const truncateDeviceName = (name) =>
  [...name.trim()].slice(0, MAX_DEVICE_NAME_LENGTH).join('').trim();
