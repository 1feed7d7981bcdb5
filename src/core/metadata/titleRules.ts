import { removeBracketGroups } from './brackets';
import { FEATURING_PATTERN, isDecoration, isPartNumber } from './labels';
import { applyRules, createSuffixRule, type NameRule } from './nameRule';

export const DASH_SEPARATOR_PATTERN = / [-–—－]{1,2} /;

/** Keeps the segments before the first one that is a decoration, and any part number after it. */
function removeDashSuffixes(title: string): string {
  const segments = title.split(DASH_SEPARATOR_PATTERN);
  const suffixIndex = segments.findIndex((segment, index) => index > 0 && isDecoration(segment));
  if (suffixIndex === -1) return title;
  return segments
    .filter((segment, index) => index < suffixIndex || isPartNumber(segment))
    .join(' - ');
}

const removeGuestCredit = createSuffixRule(FEATURING_PATTERN);

// Removing a suffix can leave a bracket group at the end, so that rule runs twice.
const TITLE_RULES: readonly NameRule[] = [
  removeBracketGroups,
  removeDashSuffixes,
  removeGuestCredit,
  removeBracketGroups,
];

export function normalizeTitle(title: string): string {
  return applyRules(title, TITLE_RULES);
}
