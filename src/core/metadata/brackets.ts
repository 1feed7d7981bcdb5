import { isDecoration, isPartNumber, isVideoLabel } from './labels';

// Any closing bracket ends a group, because tags mix full-width and ASCII brackets.
const OPENING_BRACKETS = '([{（［｛【〔〖';
const BRACKET_PATTERN = /[([{（［｛【〔〖)\]}）］｝】〕〗]/g;
const INSIDE_WORD_PATTERN = /^\p{Script=Latin}\(\p{Script=Latin}+\)$/u;

/** An outermost pair of brackets; `end` is exclusive. */
interface BracketGroup {
  start: number;
  end: number;
  content: string;
}

/** A group that is never closed, as in a truncated tag, extends to the end of `name`. */
function findBracketGroups(name: string): BracketGroup[] {
  const groups: BracketGroup[] = [];
  let depth = 0;
  let start = 0;
  for (const { 0: bracket, index } of name.matchAll(BRACKET_PATTERN)) {
    if (OPENING_BRACKETS.includes(bracket)) {
      if (depth === 0) start = index;
      depth += 1;
    } else if (depth > 0) {
      depth -= 1;
      if (depth > 0) continue;
      groups.push({ start, end: index + 1, content: name.slice(start + 1, index).trim() });
    }
  }
  const openContent = depth > 0 ? name.slice(start + 1).trim() : '';
  if (openContent !== '') groups.push({ start, end: name.length, content: openContent });
  return groups;
}

/** Returns the index at which `name` continues with nothing but bracket groups. */
function findSuffixStart(name: string, groups: readonly BracketGroup[]): number {
  return groups.reduceRight(
    (suffixStart, { start, end }) =>
      name.slice(end, suffixStart).trim() === '' ? start : suffixStart,
    name.length,
  );
}

function isRemovable(name: string, group: BracketGroup, suffixStart: number): boolean {
  const { start, end, content } = group;
  if (isPartNumber(content)) return false;
  // A leading group is usually sung, as in "(I Left My) Kettle Singing".
  if (start === 0) return end < suffixStart && (name.startsWith('【') || isVideoLabel(content));
  if (isDecoration(content)) return true;
  const isInsideWord = INSIDE_WORD_PATTERN.test(name.slice(start - 1, end));
  // In "Artist - [Title]", the group is the whole title.
  const isAfterDash = /[-–—] /.test(name.slice(start - 2, start));
  return start >= suffixStart && !isInsideWord && !isAfterDash;
}

/** Removes the bracket groups at the end of `name`, and those elsewhere that hold a known label. */
export function removeBracketGroups(name: string): string {
  const groups = findBracketGroups(name);
  const suffixStart = findSuffixStart(name, groups);
  const keptParts: string[] = [];
  let keptStart = 0;
  for (const group of groups) {
    if (!isRemovable(name, group, suffixStart)) continue;
    keptParts.push(name.slice(keptStart, group.start).trim());
    keptStart = group.end;
  }
  keptParts.push(name.slice(keptStart).trim());
  return keptParts.filter((part) => part !== '').join(' ');
}

/** Splits `name` at the first match of `separator` outside brackets. Null when there is none. */
export function splitOutsideBrackets(name: string, separator: RegExp): [string, string] | null {
  let maskedName = '';
  for (const { start, end } of findBracketGroups(name)) {
    maskedName += name.slice(maskedName.length, start) + '_'.repeat(end - start);
  }
  const match = separator.exec(maskedName + name.slice(maskedName.length));
  if (match === null) return null;
  return [name.slice(0, match.index), name.slice(match.index + match[0].length)];
}
