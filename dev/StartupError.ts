/** A failure that the developer can fix from its message, so it is printed without a stack trace. */
export class StartupError extends Error {}
