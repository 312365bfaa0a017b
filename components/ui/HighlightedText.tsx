import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { extractSearchExcerpt, splitBySearchMatches, type TextSegment } from '@/lib/domain/search-highlight';
import { createThemedStyles } from '@/lib/theme/theme-context';

import { AppText } from './AppText';

type SearchTextProps = { text: string; searchTerms: readonly string[] };

/** Inline content for an `AppText`, whose font it inherits, with each match marked. */
export function HighlightedText({ text, searchTerms }: SearchTextProps): ReactNode {
  return searchTerms.length === 0 ? (
    text
  ) : (
    <MarkedSegments segments={splitBySearchMatches(text, searchTerms)} />
  );
}

/** The part of a long text around its first match, or nothing if it has none. */
export function SearchExcerpt({ text, searchTerms }: SearchTextProps): ReactElement | null {
  const segments = searchTerms.length === 0 ? null : extractSearchExcerpt(text, searchTerms);
  return (
    segments && (
      <AppText variant="secondary" tone="neutral">
        <MarkedSegments segments={segments} />
      </AppText>
    )
  );
}

function MarkedSegments({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createThemedStyles((theme) => ({
  match: { color: theme.text, backgroundColor: theme.searchHighlight },
}));
