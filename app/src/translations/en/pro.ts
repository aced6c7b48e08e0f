export const pro = {
  title: "Paper Tape Pro",
  terms: "One payment. No subscription.",
  buy: "Buy",
  restore: "Restore",
  features: {
    sheets: {
      name: "Unlimited sheets",
      hint: "One for every client, project or month",
    },
    comments: { name: "Comments", hint: "Say what any line was for" },
    highlights: { name: "Highlights", hint: "Mark the lines that matter" },
    exports: {
      name: "PDF and CSV export",
      hint: "For printing and for spreadsheets",
    },
    links: { name: "Editable links", hint: "Let others add and fix lines" },
    looks: {
      name: "Every look",
      hint: "Nine skins, seven themes and any accent colour",
    },
    formats: {
      name: "Number formats",
      hint: "Lakh and crore, separators, symbols and decimal places",
    },
  },
  status: {
    owned: "Pro is unlocked. Thank you!",
    success: "Purchase successful. Pro is unlocked.",
    restored: "Purchase restored. Pro is unlocked.",
    pending: "Purchase awaiting approval",
    cancelled: "Purchase cancelled. Nothing was changed.",
    none: "No previous purchase found.",
    unavailable: "Store unavailable, try later.",
    failed: "Purchase failed. Try again, or tap Restore if you have paid.",
  },
} as const;
