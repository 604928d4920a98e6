import { baseApi } from './baseApi';

// Covers the upload of a 20 MB file and the server's time limit for reading a PDF.
const UPLOAD_TIMEOUT_MS = 120000;
const AFFECTED_TAGS = ['Imports', 'Results', 'Vitality', 'NextSteps'];

function buildUploadRequest(file) {
  const body = new FormData();
  body.append('file', file.formPart);
  return {
    url: '/imports/drafts',
    method: 'POST',
    body,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

const importsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['ImportDraft']} */
    createImportDraft: build.mutation({ query: buildUploadRequest }),
    /** @see {import('./schema').components['schemas']['ImportedReportList']} */
    getImports: build.query({
      query: () => '/imports',
      providesTags: ['Imports'],
    }),
    /** @see {import('./schema').components['schemas']['ImportDraft']} */
    getImport: build.query({
      query: reportId => `/imports/${reportId}`,
      // The editor copies the rows once, so it must not start from a cached version.
      keepUnusedDataFor: 0,
    }),
    /** @see {import('./schema').components['schemas']['StoredReportSummary']} */
    saveImport: build.mutation({
      query: body => ({ url: '/imports', method: 'POST', body }),
      invalidatesTags: AFFECTED_TAGS,
    }),
    /** @see {import('./schema').components['schemas']['StoredReportSummary']} */
    correctImport: build.mutation({
      query: ({ reportId, ...body }) => ({
        url: `/imports/${reportId}`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: AFFECTED_TAGS,
    }),
    deleteImport: build.mutation({
      query: reportId => ({ url: `/imports/${reportId}`, method: 'DELETE' }),
      invalidatesTags: AFFECTED_TAGS,
    }),
  }),
});

export const {
  useCorrectImportMutation,
  useCreateImportDraftMutation,
  useDeleteImportMutation,
  useGetImportQuery,
  useGetImportsQuery,
  useSaveImportMutation,
} = importsApi;
