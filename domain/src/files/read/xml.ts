import { XMLParser } from 'fast-xml-parser';
import { Refusal } from '../../model/origin';
import { REFUSALS } from './refusals';

/** An element's attributes and children by name, without their namespace. */
export type XmlNode = Record<string, unknown>;

const ROOT_TAG = /<((?:[\w.-]+:)?(gpx|TrainingCenterDatabase))[\s>/]/;

export function parseXml(text: string): { format: 'gpx' | 'tcx'; root: XmlNode } {
  const [, tag, name = ''] = ROOT_TAG.exec(text) ?? [];
  if (!tag) throw new Refusal(REFUSALS.unknown);
  // The parser would hand back the first half of a cut-off file as if it were whole.
  if (!text.includes(`</${tag}`)) throw new Refusal(REFUSALS.cutOff);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
  });
  try {
    const [root = {}] = nodesAt(parser.parse(text) as XmlNode, name);
    return { format: name === 'gpx' ? 'gpx' : 'tcx', root };
  } catch {
    throw new Refusal(REFUSALS.damaged);
  }
}

/** Every element at the end of a path of names. */
export function nodesAt(node: XmlNode, ...path: string[]): XmlNode[] {
  return path.reduce(
    (nodes, name) =>
      nodes
        .flatMap((parent) => parent[name] ?? [])
        .map((child) => (typeof child === 'object' ? child : { '#text': child }) as XmlNode),
    [node],
  );
}

export function textAt(node: XmlNode, ...path: string[]): string | undefined {
  return (nodesAt(node, ...path)[0]?.['#text'] as string | undefined)?.trim() || undefined;
}

export function numberAt(node: XmlNode, ...path: string[]): number | undefined {
  const text = textAt(node, ...path);
  if (text === undefined || text === 'NaN') return undefined;
  if (Number.isFinite(Number(text))) return Number(text);
  throw new Refusal(
    `Its ${path.join(' ')} “${text.slice(0, 40)}” is not a number. Export it again.`,
  );
}

const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|([+-])(\d\d):?(\d\d))?$/;

export interface Instant {
  ms: number;
  offsetMs?: number;
}

export function instantAt(node: XmlNode, name: string): Instant | undefined {
  const text = textAt(node, name);
  if (text === undefined) return undefined;
  const [whole, sign, hours, minutes] = INSTANT.exec(text) ?? [];
  const ms = whole ? Date.parse(whole) : NaN;
  if (Number.isNaN(ms))
    throw new Refusal(
      `Its ${name} “${text.slice(0, 40)}” is not a time such as 2027-01-09T07:30:00Z. Export it again.`,
    );
  const offsetMin = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  return { ms, offsetMs: sign ? offsetMin * 60_000 : undefined };
}
