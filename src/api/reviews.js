import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

/** Whether the review item was decided, withdrawn or deleted. */
export function isUnavailableError(error) {
  return ['already_decided', 'not_found'].includes(error?.code);
}

const reviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['QueuePage']} */
    getReviewQueue: build.infiniteQuery({
      ...paginateByCursor(section => ({
        url: '/reviews',
        params: { section },
      })),
      providesTags: ['Reviews'],
    }),
    /** @see {import('./schema').components['schemas']['ReviewDetail']} */
    getReview: build.query({
      query: reviewId => `/reviews/${reviewId}`,
      // Each opening is an audited read, so a member's record is not kept for reuse.
      keepUnusedDataFor: 0,
    }),
    /**
     * `resource` is `decision` or `follow-up`.
     *
     * @see {import('./schema').components['schemas']['DecisionReceipt']}
     */
    resolveReview: build.mutation({
      query: ({ reviewId, resource, body }) => ({
        url: `/reviews/${reviewId}/${resource}`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Reviews'],
    }),
    /** @see {import('./schema').components['schemas']['ClinicianNote']} */
    getClinicianNote: build.query({
      query: reviewId => `/clinician-notes/${reviewId}`,
      providesTags: ['Notifications'],
    }),
  }),
});

export const {
  useGetClinicianNoteQuery,
  useGetReviewQuery,
  useGetReviewQueueInfiniteQuery,
  useResolveReviewMutation,
} = reviewsApi;
