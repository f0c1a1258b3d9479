// Social sign-in leaves the page, and a phone's browser may reload it while the athlete fetches a code.
const KEY = 'wantedLink';

export function wantedLink(): string {
  return sessionStorage.getItem(KEY) ?? '/';
}

export function setWantedLink(href: string): void {
  sessionStorage.setItem(KEY, href);
}
