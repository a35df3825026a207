import { DOMParser, type Element } from '@xmldom/xmldom';
import { E7, ELEMENT_TYPES, type OsmBlocks, type OsmElement, type Tags } from './elements';

function toElement(type: OsmElement['type'], element: Element): OsmElement {
  const read = (name: string, ...attributes: string[]): string[][] =>
    [...element.getElementsByTagName(name)].map((child) =>
      attributes.map((each) => child.getAttribute(each) ?? ''),
    );
  const number = (name: string): number => Number(element.getAttribute(name));
  const [id, tags] = [number('id'), Object.fromEntries(read('tag', 'k', 'v')) as Tags];
  if (type === 'node')
    return { type, id, latE7: Math.round(number('lat') * E7), lonE7: Math.round(number('lon') * E7), tags };
  if (type === 'way') return { type, id, refs: read('nd', 'ref').map(Number), tags };
  const members = read('member', 'type', 'ref', 'role').map(([kind, ref, role = '']) => ({
    type: ELEMENT_TYPES.find((each) => each === kind) ?? 'node',
    ref: Number(ref),
    role,
  }));
  return { type, id, members, tags };
}

export function xmlBlocks(xml: string): OsmBlocks {
  const document = new DOMParser({
    onError: (level, message) => {
      if (level !== 'warning') throw new Error(message);
    },
  }).parseFromString(xml.trim(), 'text/xml');
  return ELEMENT_TYPES.map((type) => {
    const elements = [...document.getElementsByTagName(type)].map((each) => toElement(type, each));
    elements.sort((a, b) => a.id - b.id);
    return () => elements;
  });
}
