import { type Context, type FC, use } from "react";

type WordsProps = { of: Context<string> };

/**
 * The child of a Text that changes with most keys. New words reach it through
 * the context, so neither the Text nor the views around it render again.
 */
export const Words: FC<WordsProps> = ({ of }) => use(of);
