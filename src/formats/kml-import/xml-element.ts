import { ALL_ENTITIES, EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  /** In lower case, without a namespace prefix. */
  name: string;
  attributes: Record<string, string> | undefined;
  children: XmlElement[];
  /** The element's own text. For a description, its content as HTML. */
  text: string;
}

/** A node of XMLParser's ordered output. Its first key is the tag name, or "#text". */
type ParsedNode = Record<string, ParsedNode[]> & {
  '#text'?: string;
  ':@'?: Record<string, string>;
};

const LONG_ELEMENT_LENGTH = 10_000;

/**
 * Matches a CDATA section, a comment, or plain text between two tags. The text is `xx*`, not `x+`:
 * unless V8 optimizes the pattern, `+` takes a stack entry per character and overflows on a long track.
 */
const TEXT_PATTERN = /<!\[CDATA\[[^]*?\]\]>|<!--[^]*?-->|>([^<>&"'][^<>&"']*)(?=<)/g;

const entityDecoder = new EntityDecoder({ namedEntities: ALL_ENTITIES });

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  entityDecoder,
  // Otherwise the parser builds a path string for every node.
  jPath: false,
});

export function decodeEntities(text: string): string {
  return entityDecoder.decode(text);
}

export function getLocalName(tagName: string): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

/** Parses `sources`, each an element that `scanXml` found well-formed, with one parser call. */
export function parseElements(sources: readonly string[]): XmlElement[] {
  const xml = sources.map(wrapTextsInCdata).join('');
  return createElement('', parser.parse(xml), undefined).children;
}

/** XMLParser appends text one character at a time, but takes a CDATA section as one slice. */
function wrapTextsInCdata(source: string): string {
  if (source.length < LONG_ELEMENT_LENGTH) return source;
  return source.replace(TEXT_PATTERN, (match, text?: string) =>
    text === undefined ? match : `><![CDATA[${text}]]>`,
  );
}

export function getChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}

export function getChildText(element: XmlElement, name: string): string {
  return getChild(element, name)?.text.trim() ?? '';
}

function createElement(
  name: string,
  nodes: readonly ParsedNode[],
  attributes: XmlElement['attributes'],
): XmlElement {
  const children: XmlElement[] = [];
  let text = '';
  for (const node of nodes) {
    const nodeText = node['#text'];
    if (nodeText !== undefined) {
      text += nodeText;
      continue;
    }
    const tagName = Object.keys(node)[0] ?? '';
    const isHtml = name === 'description';
    if (isHtml) text += serializeNode(node);
    else children.push(createElement(getLocalName(tagName), node[tagName] ?? [], node[':@']));
  }
  return { name, attributes, children, text };
}

/** Some producers write a description's HTML as child elements instead of as text. */
function serializeNode(node: ParsedNode): string {
  const tagName = Object.keys(node)[0] ?? '';
  if (tagName === '#text') return node['#text'] ?? '';
  const attributes = Object.entries(node[':@'] ?? {}).map(([key, value]) => ` ${key}="${value}"`);
  const content = (node[tagName] ?? []).map(serializeNode).join('');
  return `<${tagName}${attributes.join('')}>${content}</${tagName}>`;
}
