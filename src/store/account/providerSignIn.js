import { callFunction } from '../../services/callFunction';
import { RequestError } from '../../services/requests';
import { selectLanguage } from '../deviceSlice';
import { signInWithCustomToken } from '../session/sessionThunks';

/** Signs in and resolves to null, or resolves to `{ credentials, email }` if an address must be confirmed. */
export const completeProviderSignIn =
  (credentials, confirmation) =>
  async (dispatch, getState, { firebase }) => {
    const result = await callFunction(firebase, 'completeProviderSignIn', {
      ...credentials,
      confirmation,
    });
    if (!result.customToken) return { credentials, email: result.unconfirmedEmail };
    await dispatch(signInWithCustomToken(result.customToken));
    return null;
  };

/** Opens the provider's page. Resolves like `completeProviderSignIn`, and to null if the user cancels. */
export const signInWithProvider =
  (providerName) =>
  async (dispatch, getState, { adapters: { browser }, firebase }) => {
    const returnUrl = browser.createAppUrl('sign-in');
    const { authorizationUrl, attemptSecret } = await callFunction(
      firebase,
      'startProviderSignIn',
      { providerName, returnUrl },
    );
    const resultUrl = await browser.openAuthSession(authorizationUrl, returnUrl);
    if (!resultUrl) return null;

    const { ticket, error } = Object.fromEntries(new URL(resultUrl).searchParams);
    if (error === 'cancelled') return null;
    if (!ticket)
      throw new RequestError('providerSignInFailed', new Error('resultUrl has no ticket'));
    return dispatch(completeProviderSignIn({ ticket, attemptSecret }));
  };

export const requestProviderEmailCode =
  (email) =>
  (dispatch, getState, { firebase }) =>
    callFunction(firebase, 'requestProviderEmailCode', {
      email,
      locale: selectLanguage(getState()),
    });
