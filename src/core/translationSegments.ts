// A segment is the unit of translation: one lyric line, or one part of a line with line breaks.

function splitSegments(text: string): string[] {
  return text.split(/[\r\n]+/).map((segment) => segment.trim());
}

/** Returns each distinct segment of `texts` that contains a letter. */
export function listDistinctSegments(texts: readonly string[]): string[] {
  return [...new Set(texts.flatMap(splitSegments))].filter((segment) => /\p{L}/u.test(segment));
}

/**
 * Returns one translation for each element of `texts`. `translations` is parallel to `segments`.
 * A segment that translates to itself is omitted, so that it is not displayed twice.
 */
export function assembleTranslations(
  texts: readonly string[],
  segments: readonly string[],
  translations: readonly string[],
): string[] {
  const translationBySegment = new Map(
    segments.map((segment, index) => [segment, translations[index]?.trim()]),
  );
  return texts.map((text) =>
    splitSegments(text)
      .flatMap((segment) => {
        const translation = translationBySegment.get(segment) ?? segment;
        return translation.toLowerCase() === segment.toLowerCase() ? [] : [translation];
      })
      .join('\n'),
  );
}
