import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The default network mode would pause local queries while the phone is offline.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}
