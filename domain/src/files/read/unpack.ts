import { Gunzip, unzipSync } from 'fflate';
import { Refusal } from '../../model/origin';
import { MAX_FILE_BYTES, type NamedBytes, TOO_LARGE } from '../outing';
import { REFUSALS } from './refusals';

/** An account's export holds photos and tables too, and macOS adds a hidden twin of each file. */
const WANTED_MEMBER = /(^|\/)[^./][^/]*\.(fit|tcx|gpx|gz|zip)$/i;

/** A ZIP of ZIPs of `.gz` files is the deepest that a watch site hands out. */
const MAX_DEPTH = 3;

/** Small enough that no one piece unpacks to more than the limit. */
const GZIP_PIECE_BYTES = 16 * 1024;

type Spend = (byteCount: number) => void;

const isZip = (bytes: Uint8Array): boolean => bytes[0] === 0x50 && bytes[1] === 0x4b;
const isGzip = (bytes: Uint8Array): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

function gunzipped({ name, bytes }: NamedBytes, spend: Spend): NamedBytes[] {
  const pieces: Uint8Array[] = [];
  let length = 0;
  const stream = new Gunzip((piece) => {
    spend(piece.length);
    pieces.push(piece);
    length += piece.length;
  });
  for (let at = 0; at < bytes.length; at += GZIP_PIECE_BYTES)
    stream.push(bytes.subarray(at, at + GZIP_PIECE_BYTES), at + GZIP_PIECE_BYTES >= bytes.length);
  const whole = new Uint8Array(length);
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return [{ name, bytes: whole }];
}

function unzipped({ name, bytes }: NamedBytes, spend: Spend): NamedBytes[] {
  const members = unzipSync(bytes, {
    filter(member) {
      const isWanted = WANTED_MEMBER.test(member.name);
      if (isWanted) spend(member.originalSize);
      return isWanted;
    },
  });
  const files = Object.entries(members).map(([path, content]) => ({
    name: `${path.split('/').at(-1)} in ${name}`,
    bytes: content,
  }));
  if (files.length === 0) throw new Refusal(REFUSALS.emptyZip);
  return files;
}

export type Unpacked = NamedBytes | { name: string; refusal: string };

function unpacked(file: NamedBytes, spend: Spend, depth: number): Unpacked[] {
  const open = isZip(file.bytes) ? unzipped : isGzip(file.bytes) && gunzipped;
  if (!open || depth === MAX_DEPTH) return [file];
  try {
    return open(file, spend).flatMap((inner) => unpacked(inner, spend, depth + 1));
  } catch (error) {
    const refusal = error instanceof Refusal ? error.message : REFUSALS.cutOff;
    // The limit is the whole archive's, and any other fault is one member's.
    if (refusal === TOO_LARGE && depth > 0) throw error;
    return [{ name: file.name, refusal }];
  }
}

/** The plain files in one that may be packed, by what it holds and not by its name. */
export function unpack(file: NamedBytes): Unpacked[] {
  if (file.bytes.length > MAX_FILE_BYTES) return [{ name: file.name, refusal: TOO_LARGE }];
  let leftBytes = MAX_FILE_BYTES;
  function spend(byteCount: number): void {
    leftBytes -= byteCount;
    if (leftBytes < 0) throw new Refusal(TOO_LARGE);
  }
  return unpacked(file, spend, 0);
}
