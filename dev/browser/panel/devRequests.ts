import { QueryClient, useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { callDevRoute } from '../../app/callDevRoute'
import { settings } from '../settings'

// Apart from the app's, which is saved and must never hold a spot's code.
const client = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: 3000 },
    mutations: { networkMode: 'always' },
  },
})

export const useDevRoute = <Reply>(path: string): UseQueryResult<Reply> =>
  useQuery({ queryKey: [path], queryFn: () => callDevRoute<Reply>(settings.apiUrl, path) }, client)

export const useDevAction = <Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> => useMutation({ mutationFn }, client)
