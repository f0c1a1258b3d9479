let link = '/';

/** The link to follow once the athlete has signed in. */
export function wantedLink(): string {
  return link;
}

export function setWantedLink(href: string): void {
  link = href;
}
