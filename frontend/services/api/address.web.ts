/** The API serves the web build. */
export function apiAddress(): string {
  return window.location.origin;
}
