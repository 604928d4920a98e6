import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

const advisorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['ConversationPage']} */
    getConversations: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/advisor/conversations' })),
      providesTags: ['Conversations'],
    }),
    /** @see {import('./schema').components['schemas']['MessagePage']} */
    getMessages: build.infiniteQuery({
      ...paginateByCursor(conversationId => ({
        url: `/advisor/conversations/${conversationId}/messages`,
      })),
      providesTags: ['Messages'],
    }),
    /** @see {import('./schema').components['schemas']['StarterList']} */
    getStarters: build.query({
      query: markerCode => ({
        url: '/advisor/starters',
        params: { markerCode },
      }),
      providesTags: ['Results'],
    }),
    /** @see {import('./schema').components['schemas']['MemoryFactList']} */
    getMemoryFacts: build.query({
      query: () => '/advisor/memory',
      providesTags: ['Memory'],
    }),
    deleteMemoryFact: build.mutation({
      query: factId => ({ url: `/advisor/memory/${factId}`, method: 'DELETE' }),
      invalidatesTags: ['Memory'],
    }),
  }),
});

export const {
  useDeleteMemoryFactMutation,
  useGetConversationsInfiniteQuery,
  useGetMemoryFactsQuery,
  useGetMessagesInfiniteQuery,
  useGetStartersQuery,
} = advisorApi;
