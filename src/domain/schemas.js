import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 2000;

export const idSchema = z.string().min(1).max(64);
export const calendarDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const longTextSchema = z.string().max(MAX_LONG_TEXT_LENGTH);
