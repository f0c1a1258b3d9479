import type * as Phone from './device';

// A web page cannot schedule notifications, so it behaves as a phone that has refused them.

export const askToNotify: typeof Phone.askToNotify = () => Promise.resolve(false);
export const listPending: typeof Phone.listPending = () => Promise.resolve(undefined);
export const schedule: typeof Phone.schedule = () => Promise.resolve();
export const cancel: typeof Phone.cancel = () => Promise.resolve();
export const clearDeliveredCues: typeof Phone.clearDeliveredCues = () => Promise.resolve();
