import { pino } from "pino";

const logger = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime });

/**
 * Logs an error's kind and where it arose. Its message and fields stay out:
 * parsers and database drivers quote what they were given.
 */
export const logFailure = (during: string, error: unknown): void => {
  const { name, code, message, stack }: NodeJS.ErrnoException =
    error instanceof Error ? error : new Error();
  const frames = stack
    ?.split(`${message}\n`)
    .at(-1)
    ?.match(/(?<=^ +at ).+/gm);
  logger.error({ kind: name, code, frames }, `Failed during ${during}`);
};
