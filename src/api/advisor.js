import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

const advisorApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getConversations: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/advisor/conversations' })),
      providesTags: ['Conversations'],
    }),
    getMessages: build.infiniteQuery({
      ...paginateByCursor(conversationId => ({
        url: `/advisor/conversations/${conversationId}/messages`,
      })),
      providesTags: ['Messages'],
    }),
    getStarters: build.query({
      query: markerCode => ({
        url: '/advisor/starters',
        params: { markerCode },
      }),
      providesTags: ['Results'],
    }),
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
