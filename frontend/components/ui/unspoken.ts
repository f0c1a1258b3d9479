/** Hides text from a phone's screen reader. React Native's Text ignores `aria-hidden`. */
export const UNSPOKEN = {
  'aria-hidden': true,
  accessible: false,
  importantForAccessibility: 'no',
} as const;
