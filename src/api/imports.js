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
    createImportDraft: build.mutation({ query: buildUploadRequest }),
    getImports: build.query({
      query: () => '/imports',
      providesTags: ['Imports'],
    }),
    getImport: build.query({
      query: reportId => `/imports/${reportId}`,
      // The editor copies the rows once, so it must not start from a cached version.
      keepUnusedDataFor: 0,
    }),
    saveImport: build.mutation({
      query: body => ({ url: '/imports', method: 'POST', body }),
      invalidatesTags: AFFECTED_TAGS,
    }),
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
