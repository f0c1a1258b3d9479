import { type ReactNode } from 'react';
import { type SwipeRowProps } from './SwipeRow';

/** In a browser a sideways swipe turns the page, so only the visible controls are offered. */
export function SwipeRow({ children }: SwipeRowProps): ReactNode {
  return children;
}
