/** Both app stores require this page. Change it whenever what is stored or sent changes. */
const SECTIONS: Record<string, string[]> = {
  'What the server stores': [
    'Your email address, when your account was made, and the day on which each signed-in device was last used.',
    'What you enter or import, so that it reaches your other devices: your profile and fitness answers (such as sex, lifts, race times and joints to spare), your plans and time off (such as illness), your workouts, logs (with an imported one’s average heart rate), notes and pace plans.',
    'The messages that you send through Contact.',
    'If you sign in through a provider such as Google or Apple, your id there. For Apple, also a token that is kept only to be revoked when you delete your account.',
    'To limit sign-in attempts, hashes of your email and network address, for up to a day.',
  ],
  'Who else sees it': [
    'Whoever runs this server can read its database. Other athletes see nothing of yours.',
    'The mail service of this server carries your sign-in codes and your messages to support, with your address.',
    'A sign-in provider learns that you use this app.',
    'The app has no advertising, analytics or tracking, and asks for no location or contacts.',
    'Sharing to a health store, an activity service or a watch uses stand-ins on your device, and sends nothing. A file that you export goes where you send it.',
    'The server’s request log holds each request’s path, status and duration, and no address, search text or content.',
  ],
  'Race data': [
    'Events, startlists and results are loaded by whoever runs this server, and are not linked to your account.',
  ],
  'On your device': [
    'The app keeps a copy of your training, so that it works offline. Signing out removes that copy, once the server has all of it.',
    'A watch file that you import is read on your device, and is neither kept nor uploaded. Its positions are never stored or sent. The log made from it syncs like any other: its title, sport, start, time, distance, laps and average heart rate.',
  ],
  'Deleting your account': [
    'Your data is kept until you delete your account, in Settings, under Account and sync. It is erased from the server at once, and from each device when that next connects.',
    'A log or workout that you delete is hidden at once, and its record is erased with your account.',
    'What remains is the account’s random id and hashes of its sign-in tokens, so that restoring a backup erases the account again. Backups hold your data until they are discarded, and mail already sent to support stays in its inbox.',
  ],
};

function escaped(text: string): string {
  return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function section([title, lines]: [string, string[]]): string {
  return `<h2>${title}</h2>${lines.map((line) => `<p>${escaped(line)}</p>`).join('')}`;
}

export function privacyPage(supportInbox: string | undefined): string {
  const contact = `To ask about your data, or for a copy of it, use Contact in Settings${supportInbox ? `, or write to ${supportInbox}` : ''}.`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Privacy</title>
<style>main { font: 1rem/1.5 system-ui; max-width: 40rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }</style>
<main><h1>Privacy</h1>${Object.entries({ ...SECTIONS, Questions: [contact] })
    .map(section)
    .join('')}</main>
</html>`;
}
