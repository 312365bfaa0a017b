import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AttentionCard } from '@/components/ui/AttentionCard';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { AttentionSummary } from '@/types/health';

export function AttentionSummaryRow({ attention }: { attention: AttentionSummary }): ReactElement | null {
  const { countByStatus, openEventCount, moveCount } = attention;
  const { overdue: overdueCount, due_soon: dueSoonCount, unknown: unknownCount } = countByStatus;
  const totalCount = overdueCount + dueSoonCount + unknownCount + openEventCount + moveCount;
  if (totalCount === 0) return null;
  return (
    <AttentionCard tone="warning">
      <ValueRow
        icon="alert"
        tone="warning"
        title={formatCount(totalCount, 'thing needs attention', 'things need attention')}
        subtitle={insertNonBreakingSpaces(
          joinDetails(
            overdueCount > 0 && `${overdueCount} overdue`,
            dueSoonCount > 0 && `${dueSoonCount} due soon`,
            unknownCount > 0 && `${unknownCount} unknown`,
            openEventCount > 0 && formatCount(openEventCount, 'open record'),
            moveCount > 0 && formatCount(moveCount, 'coming move'),
          ),
        )}
        endIcon="chevron-right"
        onPress={() => router.navigate('/buildings/attention')}
      />
    </AttentionCard>
  );
}

/** Prevents a line break between each count and the word after it. */
function insertNonBreakingSpaces(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
