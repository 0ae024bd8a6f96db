/** Each code has a user message under `errors.rules` in the translations. */
type RuleErrorCode =
  'dailyLimit' | 'futureTime' | 'dayOutOfRange' | 'invalidInput' | 'clockSetBack' | 'triggerLimit';

/** A write that a product rule refuses. Nothing was stored. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message);
  }
}
