/**
 * Checks that a document is well-formed and locates its elements, without building a tree.
 * XMLParser accepts truncated and mismatched XML, and XMLValidator cannot yield, does not tell
 * truncation from other faults, and is several times slower without a JIT.
 */
import { AppError } from '@/domain/app-error';
import type { TaskMonitor } from '@/domain/task-monitor';

const MAX_NESTING_DEPTH = 100;
const TOKENS_PER_CHECKPOINT = 2000;

const REFERENCE = /&#?\w+;/;
const TAG = /<(\/?)([^\s<>/!?&="']+)(?:\s+[^\s<>=]+\s*=\s*(?:"[^"<]*"|'[^'<]*'))*\s*(\/?)>/;
const SECTION_START = /(<!--|<!\[CDATA\[|<\?|<!DOCTYPE[^>[]*\[|<!DOCTYPE)/;

/** Matches plain text and the markup that follows it. */
const TOKEN_SOURCE = `[^<&]*(?:${TAG.source}|${REFERENCE.source}|${SECTION_START.source})`;

const SECTION_ENDS: Record<string, string> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
  '<!DOCTYPE': '>',
};
const INTERNAL_SUBSET_END = ']';

/** `tagName` is as written. `depth` is 0 for the root. `tagEndIndex` is the index after the tag. */
type TagListener = (tagName: string, depth: number, tagEndIndex: number) => void;

export interface XmlVisitor {
  onOpen: TagListener;
  onClose: TagListener;
}

export async function scanXml(
  xml: string,
  visitor: XmlVisitor,
  monitor: TaskMonitor,
): Promise<void> {
  const tokenPattern = new RegExp(TOKEN_SOURCE, 'y');
  const openTagNames: string[] = [];
  let hasRoot = false;
  let index = 0;

  function openElement(tagName: string): void {
    const depth = openTagNames.length;
    if (depth === 0 && hasRoot) throw createMalformedError(xml, index);
    if (depth === MAX_NESTING_DEPTH) {
      throw new AppError('import.nestingTooDeep', { limit: MAX_NESTING_DEPTH });
    }
    hasRoot = true;
    openTagNames.push(tagName);
    visitor.onOpen(tagName, depth, index);
  }

  function closeElement(tagName: string): void {
    if (openTagNames.pop() !== tagName) throw createMalformedError(xml, index);
    visitor.onClose(tagName, openTagNames.length, index);
  }

  for (let tokenCount = 1; ; tokenCount += 1) {
    tokenPattern.lastIndex = index;
    const token = tokenPattern.exec(xml);
    if (!token) break;
    index = tokenPattern.lastIndex;
    const { 1: closingSlash, 2: tagName, 3: selfClosingSlash, 4: sectionStart } = token;
    if (tagName !== undefined) {
      if (!closingSlash) openElement(tagName);
      if (closingSlash || selfClosingSlash) closeElement(tagName);
    } else if (sectionStart !== undefined) {
      if (sectionStart.startsWith('<!DOCTYPE')) requireHarmlessDoctype(xml, index, hasRoot);
      index = skipSection(xml, index, SECTION_ENDS[sectionStart] ?? INTERNAL_SUBSET_END);
    }
    if (tokenCount % TOKENS_PER_CHECKPOINT === 0) await monitor.reachCheckpoint(index / xml.length);
  }

  const faultOffset = xml.slice(index).search(/[<&]/);
  const faultIndex = faultOffset < 0 ? xml.length : index + faultOffset;
  const isClosed = hasRoot && openTagNames.length === 0;
  // A file that was cut has no markup after the token in which it ends.
  if (!isClosed && !xml.includes('<', faultIndex + 1)) throw new AppError('import.truncatedXml');
  if (!hasRoot) throw new AppError('import.notKml');
  if (faultIndex < xml.length) throw createMalformedError(xml, faultIndex);
}

function skipSection(xml: string, index: number, sectionEnd: string): number {
  const endIndex = xml.indexOf(sectionEnd, index);
  if (endIndex < 0) throw new AppError('import.truncatedXml');
  return endIndex + sectionEnd.length;
}

function requireHarmlessDoctype(xml: string, index: number, hasRoot: boolean): void {
  if (hasRoot) throw createMalformedError(xml, index);
  if (xml.includes('<!ENTITY', index)) throw new AppError('import.entityDeclaration');
}

export function createMalformedError(xml: string, faultIndex: number): AppError {
  let line = 1;
  let index = xml.indexOf('\n');
  while (index >= 0 && index < faultIndex) {
    line += 1;
    index = xml.indexOf('\n', index + 1);
  }
  return new AppError('import.malformedXml', { line });
}
