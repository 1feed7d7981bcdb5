/** Removes one kind of decoration from a title or an artist. Runs in linear time. */
export type NameRule = (name: string) => string;

/** Applies `rules` in order, skipping a rule that would leave nothing. */
export function applyRules(name: string, rules: readonly NameRule[]): string {
  return rules.reduce((current, rule) => rule(current).trim() || current, name);
}

/** Returns a rule that removes the first match of `pattern` and everything after it. */
export function createSuffixRule(pattern: RegExp): NameRule {
  return (name) => name.split(pattern, 1)[0] ?? name;
}

/** Returns a rule that removes the match of `pattern`. */
export function createRemovalRule(pattern: RegExp): NameRule {
  return (name) => name.replace(pattern, '');
}
