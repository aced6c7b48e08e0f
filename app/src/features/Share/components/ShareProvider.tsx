import { QueryClientProvider } from "@tanstack/react-query";
import { type FC, type ReactNode, useEffect } from "react";

import { removeSharedFiles } from "@/device/files";

import { queryClient } from "../services/queryClient";

type ShareProviderProps = { children: ReactNode };

export const ShareProvider: FC<ShareProviderProps> = ({ children }) => {
  useEffect(() => {
    // They are in the cache, so the system clears what this can't.
    removeSharedFiles().catch(() => undefined);
  }, []);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};
