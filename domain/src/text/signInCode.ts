import { z } from 'zod';
import { plainDigits } from './numbers';

/** The first six digits that stand alone, as in a pasted mail, or else the text without its gaps. */
function codeIn(typed: string): string {
  const text = plainDigits(typed);
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/[\s\p{Cf}-]/gu, '');
}

export const typedCodeSchema = z
  .string()
  .overwrite(codeIn)
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');
