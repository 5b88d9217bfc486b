/** An expected refusal, which the app turns into a sentence for the user. */
export class ServiceError extends Error {
  /**
   * @param {string} code A callable error code, such as `resource-exhausted`.
   * @param {string} reason A key under `errors` in the app's strings.
   * @param {string} message Technical description, without personal data.
   * @param {object} [details] Values that the app needs for its message.
   */
  constructor(code, reason, message, details = {}) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
    this.reason = reason;
    this.details = details;
  }
}
