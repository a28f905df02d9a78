export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Returns the host of `url` without a leading "www.", or "" when `url` is not a web URL. */
export function getDisplayHost(url: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1] ?? "";
}
