import { systemChromium } from '../../scripts/browser.js';

export const LAUNCH_OPTIONS = {
  executablePath: systemChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};
