import { z } from 'zod';

/** A TEXT column that holds JSON. Pipe it into the schema of the parsed value. */
export const jsonColumnSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Column is not valid JSON');
    return z.NEVER;
  }
});
