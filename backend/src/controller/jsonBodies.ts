import { Failure } from '../service/failure';
import { type Api } from './api';

/** A full batch of the smallest valid splits has about 150,000. */
const MAX_LISTS_AND_MAPS = 200_000;
/** Far above any list of a record, so that one a little too long is still rejected alone, by name. */
const MAX_ENTRIES = 50_000;

/** `JSON.parse` takes a second over 8 MB of `{}` or of keys, many times what real records cost. */
function isTooDense(json: string): boolean {
  const outerEntries: number[] = [];
  let [opened, entries, inText] = [0, 0, false];
  for (let at = 0; at < json.length; at++) {
    const sign = json[at];
    if (sign === '"') inText = !inText;
    else if (inText) at += sign === '\\' ? 1 : 0;
    else if (sign === ',' && ++entries >= MAX_ENTRIES) return true;
    else if (sign === '}' || sign === ']') entries = outerEntries.pop() ?? 0;
    else if (sign === '{' || sign === '[') {
      if (++opened > MAX_LISTS_AND_MAPS) return true;
      outerEntries.push(entries);
      entries = 0;
    }
  }
  return false;
}

export function readJsonBodies(app: Api): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients name JSON as the type of every request, also of one with no body.
      if (body === '') return done(null);
      if (!isTooDense(body)) return parse(request, body, done);
      const message = `A request can hold at most ${MAX_LISTS_AND_MAPS} lists and objects, each of at most ${MAX_ENTRIES} entries.`;
      return done(new Failure('too_large', message));
    },
  );
}
