/** Browsers can only buzz, which is no key click. */
export const tapHaptic = (): Promise<void> => Promise.resolve();
