import { createSlice } from '@reduxjs/toolkit';

/** Not persisted by redux-persist: the session holds the token, so it is kept in the secure store. */
const editorSessionSlice = createSlice({
  name: 'editorSession',
  initialState: { session: null, isExpired: false },
  reducers: {
    sessionStarted: (_state, { payload: session }) => ({ session, isExpired: false }),
    sessionEnded: () => ({ session: null, isExpired: false }),
    tokenRejected(state, { payload: token }) {
      // A slow response to a request with an earlier token must not expire its replacement.
      if (state.session && state.session.token === token) {
        state.isExpired = true;
      }
    },
  },
  selectors: {
    selectEditorSession: (state) => state.session,
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const editorSessionReducer = editorSessionSlice.reducer;
export const { sessionStarted, sessionEnded, tokenRejected } = editorSessionSlice.actions;
export const { selectEditorSession, selectIsSessionExpired } = editorSessionSlice.selectors;
