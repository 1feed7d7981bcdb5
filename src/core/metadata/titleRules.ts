import { removeBracketGroups } from './brackets';
import { isDecoration, isPartNumber, removeGuestCredit } from './labels';
import { applyRules, createRemovalRule, type NameRule } from './nameRule';

export const DASH_SEPARATOR_PATTERN = / [-‐-―−－]{1,2} |-(?=《)/;
const ENCLOSED_SUFFIX_PATTERN = /[-~〜～<＜]([^-~〜～<＜]{1,40})[-~〜～>＞]$/;

/** Keeps the segments before the first one that is a decoration, and any part number after it. */
function removeDashSuffixes(title: string): string {
  const segments = title.split(DASH_SEPARATOR_PATTERN);
  const suffixIndex = segments.findIndex((segment, index) => index > 0 && isDecoration(segment));
  if (suffixIndex === -1) return title;
  return segments
    .filter((segment, index) => index < suffixIndex || isPartNumber(segment))
    .join(' - ');
}

/** Japanese releases enclose the edition in dashes, tildes or angle brackets, as in "Title -TV size-". */
function removeEnclosedEdition(title: string): string {
  return title.replace(ENCLOSED_SUFFIX_PATTERN, (suffix, content: string) =>
    isDecoration(content.trim()) ? '' : suffix,
  );
}

export const removePaddedTrackNumber = createRemovalRule(/^0\d(?: -|\.) /);
const removeExplicitSymbol = createRemovalRule(/[🅴🄴Ⓔ]$/u);

// Removing a suffix can leave a bracket group at the end, so that rule runs twice.
const TITLE_RULES: readonly NameRule[] = [
  removePaddedTrackNumber,
  removeExplicitSymbol,
  removeBracketGroups,
  removeEnclosedEdition,
  removeDashSuffixes,
  removeGuestCredit,
  removeBracketGroups,
];

export function normalizeTitle(title: string): string {
  return applyRules(title, TITLE_RULES);
}
