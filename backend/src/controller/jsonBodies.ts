import { Failure } from '../service/failure';
import { mapInSlices } from '../service/inSlices';
import { type Api } from './api';

/** A full batch of the smallest valid splits has about 150,000. */
const MAX_LISTS_AND_MAPS = 200_000;
/** Far above any list of a record, so that one a little too long is still rejected alone, by name. */
const MAX_ENTRIES = 50_000;
/** Counted in well under a millisecond. */
const PIECE_BYTES = 64 * 1024;

const [QUOTE, ESCAPE, COMMA, OPEN_MAP, CLOSE_MAP, OPEN_LIST, CLOSE_LIST] = Buffer.from('"\\,{}[]');

/** `JSON.parse` takes a second over 8 MB of `{}` or of keys, many times what real records cost. */
async function isTooDense(json: Buffer): Promise<boolean> {
  const outerEntries: number[] = [];
  let [at, opened, entries, inText] = [0, 0, 0, false];
  function passesLimitBefore(end: number): boolean {
    for (; at < end; at++) {
      const sign = json[at];
      if (sign === QUOTE) inText = !inText;
      else if (inText) at += sign === ESCAPE ? 1 : 0;
      else if (sign === COMMA && ++entries >= MAX_ENTRIES) return true;
      else if (sign === CLOSE_MAP || sign === CLOSE_LIST) entries = outerEntries.pop() ?? 0;
      else if (sign === OPEN_MAP || sign === OPEN_LIST) {
        if (++opened > MAX_LISTS_AND_MAPS) return true;
        outerEntries.push(entries);
        entries = 0;
      }
    }
    return false;
  }
  const ends = Array.from({ length: Math.ceil(json.length / PIECE_BYTES) }, (_, piece) =>
    Math.min(json.length, (piece + 1) * PIECE_BYTES),
  );
  return (await mapInSlices(ends, passesLimitBefore)).includes(true);
}

export function readJsonBodies(app: Api): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      // Many clients name JSON as the type of every request, also of one with no body.
      if (body.length === 0) return done(null);
      void isTooDense(body).then((tooDense) => {
        if (!tooDense) return parse(request, body.toString(), done);
        const message = `A request can hold at most ${MAX_LISTS_AND_MAPS} lists and objects, each of at most ${MAX_ENTRIES} entries.`;
        return done(new Failure('too_large', message));
      });
    },
  );
}
