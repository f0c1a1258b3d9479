/** A fault that the operator can put right. The command prints its message, without a stack. */
export class SetupError extends Error {}
