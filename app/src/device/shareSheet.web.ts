/** Resolves to false if the browser has no share sheet, or refuses the data. */
export const openShareSheet = async (data: ShareData): Promise<boolean> => {
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const wasClosed = error instanceof Error && error.name === "AbortError";
    return wasClosed;
  }
};

export const shareMessage = (text: string): Promise<boolean> =>
  openShareSheet({ text });
