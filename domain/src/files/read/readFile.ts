import { strFromU8 } from 'fflate';
import { Refusal } from '../../model/origin';
import type { NamedBytes, Outing, Reading } from '../outing';
import { isFit, readFit } from './fit';
import { readGpx } from './gpx';
import { REFUSALS } from './refusals';
import { readTcx } from './tcx';
import { unpack, type Unpacked } from './unpack';
import { parseXml } from './xml';

/** Beyond the longest ultra, so more is a fault in the file. */
const MOST = { sec: 7 * 24 * 3600, distanceM: 3_000_000 };

async function recordedIn(bytes: Uint8Array): Promise<Outing[]> {
  if (bytes.length === 0) throw new Refusal(REFUSALS.empty);
  if (isFit(bytes)) return readFit(bytes);
  const { format, root } = parseXml(strFromU8(bytes));
  return format === 'gpx' ? readGpx(root) : readTcx(root);
}

const isPossible = ({ activeSec, distanceM }: Outing): boolean =>
  activeSec <= MOST.sec && distanceM >= 0 && distanceM <= MOST.distanceM;

async function outingsIn(file: Unpacked): Promise<Outing[]> {
  if ('refusal' in file) throw new Refusal(file.refusal);
  const outings = (await recordedIn(file.bytes)).filter(({ activeSec }) => activeSec >= 1);
  if (outings.length === 0) throw new Refusal(REFUSALS.noActivity);
  if (!outings.every(isPossible)) throw new Refusal(REFUSALS.damaged);
  return outings;
}

/**
 * One reading for each plain file in this one, so that a bad file stops no other. `beforeEach` is
 * awaited with the share that is done, so that a screen can draw its progress.
 */
export async function readFile(
  file: NamedBytes,
  beforeEach?: (share: number) => Promise<void>,
): Promise<Reading[]> {
  const files = unpack(file);
  const readings: Reading[] = [];
  for (const each of files) {
    await beforeEach?.(readings.length / files.length);
    try {
      readings.push({ fileName: each.name, outings: await outingsIn(each) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      readings.push({ fileName: each.name, outings: [], refusal: error.message });
    }
  }
  return readings;
}
