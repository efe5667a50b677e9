/** A fault that the person running the command can put right. It is printed without a stack. */
export class UserError extends Error {}
