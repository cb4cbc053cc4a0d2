import { QueryClient } from "@tanstack/react-query";

export const DATABASE_QUERY_KEY = "database";

/** Creates a client whose database queries stay fresh until the next commit. */
export function createQueryClient(database) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  database.subscribe(() => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }));
  return queryClient;
}
