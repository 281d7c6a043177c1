import { z } from 'zod';
import { normalizeSearchText } from '../../../contract/normalizeSearchText.ts';

export const textSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .refine(text => normalizeSearchText(text) !== '', 'must not be empty');
