/** Validates the release build's API address and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https:\/\/[^/\s]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, "");
}
