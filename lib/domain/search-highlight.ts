import { normalizeSearchText } from './search-text';

export type TextSegment = { text: string; isMatch: boolean };

// One code point and its combining or half-width voicing marks, which NFKC composes into one character.
const CLUSTER_PATTERN = /.[\u0300-\u036f\u3099\u309a\uff9e\uff9f]*/gsu;
const EXCERPT_LEADING_LENGTH = 16;
const EXCERPT_TRAILING_LENGTH = 48;

/** Splits `text` into alternating matched and unmatched segments. `searchTerms` are normalized. */
export function splitBySearchMatches(text: string, searchTerms: readonly string[]): TextSegment[] {
  return mergeSegments(markClusters(text, searchTerms));
}

/** Returns the segments around the first match as a single line, or null if `text` has no match. */
export function extractSearchExcerpt(text: string, searchTerms: readonly string[]): TextSegment[] | null {
  const normalizedText = normalizeSearchText(text);
  if (!searchTerms.some((term) => normalizedText.includes(term))) return null;

  const clusters = markClusters(text.replace(/\s+/g, ' '), searchTerms);
  const matchIndex = clusters.findIndex(({ isMatch }) => isMatch);
  let startIndex = Math.max(matchIndex - EXCERPT_LEADING_LENGTH, 0);
  let endIndex = matchIndex + EXCERPT_TRAILING_LENGTH;
  while (startIndex < matchIndex && isInsideWord(clusters, startIndex)) startIndex += 1;
  while (!clusters[endIndex - 1]?.isMatch && isInsideWord(clusters, endIndex)) endIndex -= 1;
  const excerpt = clusters.slice(startIndex, endIndex);
  if (startIndex > 0) excerpt.unshift({ text: '…', isMatch: false });
  if (endIndex < clusters.length) excerpt.push({ text: '…', isMatch: false });
  return mergeSegments(excerpt);
}

/** Returns whether a cut before `index` would split a Latin word or a number. */
function isInsideWord(clusters: readonly TextSegment[], index: number): boolean {
  return [clusters[index - 1], clusters[index]].every((cluster) => /\w/.test(cluster?.text ?? ''));
}

/** Normalization changes lengths, so each cluster is normalized separately to map offsets back to `text`. */
function markClusters(text: string, searchTerms: readonly string[]): TextSegment[] {
  const clusters = (text.match(CLUSTER_PATTERN) ?? []).map((cluster) => ({ text: cluster, isMatch: false }));
  const clusterByOffset: TextSegment[] = [];
  let normalizedText = '';
  for (const cluster of clusters) {
    normalizedText += normalizeCluster(cluster.text);
    while (clusterByOffset.length < normalizedText.length) clusterByOffset.push(cluster);
  }
  for (const term of searchTerms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      for (const cluster of clusterByOffset.slice(offset, offset + term.length)) cluster.isMatch = true;
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }
  return clusters;
}

// String.prototype.normalize is a native call in Hermes, and a language has few distinct clusters.
const normalizedClusterCache = new Map<string, string>();

function normalizeCluster(cluster: string): string {
  const normalizedCluster = normalizedClusterCache.get(cluster) ?? normalizeSearchText(cluster);
  normalizedClusterCache.set(cluster, normalizedCluster);
  return normalizedCluster;
}

function mergeSegments(segments: readonly TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous?.isMatch === segment.isMatch) previous.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}
