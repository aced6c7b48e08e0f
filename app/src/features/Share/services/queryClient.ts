import { QueryClient } from "@tanstack/react-query";

import { isProblem } from "./linkError";

const options = {
  // By default a request made offline would wait in silence for a connection.
  networkMode: "always",
  // Every request can be repeated safely, but a second timeout is too long a wait.
  retry: (failures: number, error: Error) =>
    failures === 0 && isProblem(error, "unavailable"),
  retryDelay: 500,
  // A link can change or be stopped at any time, so nothing is kept.
  gcTime: 0,
} as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      ...options,
      refetchOnWindowFocus: false,
      structuralSharing: false,
    },
    mutations: options,
  },
});
