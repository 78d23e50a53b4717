/** Records an error that needs no action from the owner. Nothing leaves the phone. */
export function reportError(error: unknown): void {
  console.warn(error);
}
