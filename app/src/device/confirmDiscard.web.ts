/** In a browser Escape means Cancel, and needs no question. */
export const confirmDiscard = (onDiscard: () => void): void => onDiscard();
