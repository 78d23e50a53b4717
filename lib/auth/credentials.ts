import { z } from "zod";

export const CODE_LENGTH = 6;

export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

/** Catches typing errors before a request. The server decides which addresses it accepts. */
export function isPlausibleEmail(email: string): boolean {
  return z.regexes.html5Email.test(email) && /@.+\..+/.test(email);
}

/** Accepts a pasted "123 456" or a whole mail subject. */
export function extractCodeDigits(input: string): string {
  return input.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
