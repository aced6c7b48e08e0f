/** Keeps content at a readable width on tablets and in browsers. */
export const CENTRED_COLUMN = {
  width: "100%",
  maxWidth: 760,
  alignSelf: "center",
} as const;
