import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt, errors as joseErrors } from 'jose';

import { fetchFromProvider } from '../providerHttp/fetchFromProvider.js';
import { getErrorKind, ProviderError } from '../providerHttp/ProviderError.js';

const STATES_BY_STATUS = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'onHold',
};

/** The library's client, with a configurable base URL and a timeout. */
class ApiClient extends AppStoreServerAPIClient {
  constructor(config, environment) {
    super(config.privateKey, config.keyId, config.issuerId, config.bundleId, environment);
    this.apiUrl = environment === Environment.SANDBOX ? config.sandboxApiUrl : config.apiUrl;
  }

  makeFetchRequest(path, query, method, body, headers) {
    return fetchFromProvider(`${this.apiUrl}${path}?${query}`, { method, body, headers });
  }
}

/**
 * App Review and TestFlight buy in the sandbox. Any other claimed environment is verified as
 * production, because the library skips signature checks for Xcode and LocalTesting.
 */
function selectEnvironment(claimedEnvironment) {
  return claimedEnvironment === Environment.SANDBOX ? Environment.SANDBOX : Environment.PRODUCTION;
}

function throwProviderError(error) {
  if (error instanceof APIException)
    throw new ProviderError({ kind: getErrorKind(error.httpStatusCode) });
  if (!(error instanceof VerificationException || error instanceof joseErrors.JWTInvalid))
    throw error;
  const isTransient = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new ProviderError({ kind: isTransient ? 'unavailable' : 'rejected' });
}

export function createAppStoreClient(config) {
  const rootCertificates = config.rootCertificates.map((certificate) =>
    Buffer.from(certificate, 'base64'),
  );
  const createVerifier = (environment) =>
    new SignedDataVerifier(
      rootCertificates,
      config.checksRevocation,
      environment,
      config.bundleId,
      config.appId,
    );

  async function readSubscription(signedTransaction) {
    const environment = selectEnvironment(decodeJwt(signedTransaction).environment);
    const verifier = createVerifier(environment);
    const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(signedTransaction);

    const { data } = await new ApiClient(config, environment).getAllSubscriptionStatuses(
      originalTransactionId,
    );
    const latest = data
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (!latest) throw new ProviderError({ kind: 'notFound' });

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const state = STATES_BY_STATUS[latest.status] ?? 'ended';
    return {
      subscriptionId: originalTransactionId,
      replacedSubscriptionId: null,
      accountToken: transaction.appAccountToken?.toLowerCase() || null,
      productId: transaction.productId,
      renewalProductId:
        renewal.autoRenewStatus === AutoRenewStatus.ON ? renewal.autoRenewProductId : null,
      state,
      endsAt: new Date(
        state === 'grace' ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
      ).toISOString(),
      needsAcknowledgement: false,
    };
  }

  async function verifyNotification(signedPayload) {
    const environment = selectEnvironment(decodeJwt(signedPayload).data?.environment);
    const notification =
      await createVerifier(environment).verifyAndDecodeNotification(signedPayload);
    return notification.data?.signedTransactionInfo ?? null;
  }

  return {
    readSubscription: (receipt) => readSubscription(receipt).catch(throwProviderError),
    /** Returns the receipt that a notification refers to, or null if it has none. */
    verifyNotification: (signedPayload) =>
      verifyNotification(signedPayload).catch(throwProviderError),
  };
}
