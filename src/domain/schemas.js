import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
