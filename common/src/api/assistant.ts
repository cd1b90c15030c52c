import { z } from 'zod';

export const MAX_QUESTION_LENGTH = 2000;
export const ASSIST_TIMEOUT_MS = 30_000;

export const assistRequestSchema = z.object({
  /** The server refuses more than `MAX_QUESTION_LENGTH` characters with `questionTooLong`. */
  question: z.string().trim().min(1),
  /** The route name of the screen from which the user asks. */
  screen: z
    .string()
    .regex(/^\w{1,64}$/)
    .nullish(),
});

export const assistResponseSchema = z.object({
  answer: z.string().trim().min(1),
  /** The guide articles that the answer used. */
  articleIds: z.array(z.string()),
});

export type AssistResponse = z.infer<typeof assistResponseSchema>;
