import { nullable, string, type } from 'superstruct';

import { ACCOUNTS_TAG, createItemsSchema, editorApi } from './editorApi';

const accountFields = { id: string(), email: string(), role: string() };

export const {
  useChangeAccountRoleMutation,
  useGetCurrentEditorQuery,
  useInviteAccountMutation,
  useListAccountsQuery,
  useRemoveAccountMutation,
} = editorApi.injectEndpoints({
  endpoints: (build) => ({
    getCurrentEditor: build.query({
      providesTags: [ACCOUNTS_TAG],
      query: () => ({ url: '/me', schema: type(accountFields) }),
    }),
    listAccounts: build.query({
      providesTags: [ACCOUNTS_TAG],
      query: () => ({ url: '/accounts', schema: createItemsSchema(accountFields) }),
      transformResponse: ({ items }) => items,
    }),
    inviteAccount: build.mutation({
      invalidatesTags: [ACCOUNTS_TAG],
      query: (data) => ({
        method: 'POST',
        url: '/accounts',
        data,
        schema: type({ editor: type(accountFields), code: nullable(string()) }),
      }),
    }),
    changeAccountRole: build.mutation({
      invalidatesTags: [ACCOUNTS_TAG],
      query: ({ id, role }) => ({
        method: 'PUT',
        url: `/accounts/${id}`,
        data: { role },
        schema: type(accountFields),
      }),
    }),
    removeAccount: build.mutation({
      invalidatesTags: [ACCOUNTS_TAG],
      query: (id) => ({ method: 'DELETE', url: `/accounts/${id}` }),
    }),
  }),
});
