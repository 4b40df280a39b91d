/** A reason not to start that the operator can mend. It is printed without a stack. */
export class StartupError extends Error {}
