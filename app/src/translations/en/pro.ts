export const pro = {
  title: "Paper Tape Pro",
} as const;
