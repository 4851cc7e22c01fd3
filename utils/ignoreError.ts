/** Rejection handler for optional work whose failure must not reach the learner. */
export function ignoreError(): void {}
