import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { TextSegment } from '@/lib/domain/search-highlight';
import { createThemedStyles } from '@/lib/theme/theme-context';

/** Inline text for an `AppText`, whose font it inherits, with the matched segments marked. */
export function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  match: { color: theme.text, backgroundColor: theme.searchHighlight },
}));
