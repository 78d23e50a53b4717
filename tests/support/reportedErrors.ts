/** Hides the console.warn calls of reportError, until the mocks are restored. */
export function silenceReportedErrors() {
  jest.spyOn(console, "warn").mockImplementation(() => {});
}
