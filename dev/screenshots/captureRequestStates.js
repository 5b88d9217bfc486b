export const QUERY_URL = /:runQuery/;

export const SERVER_ERROR_RESPONSE = {
  status: 400,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { status: 'FAILED_PRECONDITION' } },
};

/** Leaves every request that matches `urlPattern` unanswered. */
export const holdRequests = (page, urlPattern) => page.route(urlPattern, () => {});

/**
 * Calls `openScreen` while the requests that match `urlPattern` are held, and captures
 * `<name>-loading`. Then answers them with a server error, and captures `<name>-error`.
 */
export async function captureRequestStates(controls, name, urlPattern, openScreen) {
  const { page, t, waitForText, capture } = controls;
  let releaseRequests;
  const releasePromise = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, (route) =>
    releasePromise.then(() => route.fulfill(SERVER_ERROR_RESPONSE)),
  );
  await openScreen();
  await capture(`${name}-loading`);
  releaseRequests();
  await waitForText(t('errors.unexpected'));
  await capture(`${name}-error`);
  await page.unroute(urlPattern);
}
