import { is, string, type } from 'superstruct';

import { sessionEnded, sessionStarted } from '../../store/editorSessionSlice';
import { ACCOUNTS_TAG, CONTENT_TAG, editorApi, sendEditorRequest } from './editorApi';

// These are thunks, not endpoints of editorApi, so that no password enters an action or the cache.

const SESSION_KEY = 'editorSession';

const sessionSchema = type({ token: string(), expiresAt: string(), editor: type({ email: string() }) });

function requestSession(url, data) {
  return async (dispatch, _getState, { secureStore }) => {
    /** @type {import('../apiTypes').components['schemas']['Session']} */
    const session = await dispatch(sendEditorRequest({ method: 'POST', url, data, schema: sessionSchema }));
    await secureStore.writeValue(SESSION_KEY, session);
    dispatch(sessionStarted(session));
    dispatch(editorApi.util.invalidateTags([CONTENT_TAG, ACCOUNTS_TAG]));
  };
}

export const signIn = ({ email, password }) => requestSession('/login', { email: email.trim(), password });

export const changePassword = ({ currentPassword, newPassword }) =>
  requestSession('/password', { currentPassword, newPassword });

export const confirmPasswordReset = ({ email, code, newPassword }) =>
  requestSession('/password-reset/confirm', { email: email.trim(), code, newPassword });

export const requestPasswordReset = ({ email }) =>
  sendEditorRequest({ method: 'POST', url: '/password-reset', data: { email: email.trim() } });

/** Resumes the stored session, unless it has expired. Resolves to whether it did. */
export function restoreSession() {
  return async (dispatch, _getState, { secureStore, clock }) => {
    const session = await secureStore.readValue(SESSION_KEY);
    const isValid = is(session, sessionSchema) && Date.parse(session.expiresAt) > clock.getTime();
    if (isValid) {
      dispatch(sessionStarted(session));
    }
    return isValid;
  };
}

/** Always deletes the token from the phone. Resolves to whether the server revoked it too. */
export function signOut() {
  return async (dispatch, _getState, { secureStore }) => {
    const isRevoked = await dispatch(sendEditorRequest({ method: 'POST', url: '/logout' })).then(
      () => true,
      (error) => error.code === 'unauthorized',
    );
    await secureStore.deleteValue(SESSION_KEY);
    dispatch(sessionEnded());
    return isRevoked;
  };
}
