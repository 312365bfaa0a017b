import type { ReactElement } from 'react';

import { RowContent } from '@/components/ui/ListRow';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/types/presentation';

import type { DataFlow } from './use-data-task';

type DataFlowRowProps = { flow: DataFlow; title: string; hint: string; icon: IconName; tone: Tone };

/** A row that starts `flow` and renders its dialogs. */
export function DataFlowRow({ flow, title, hint, icon, tone }: DataFlowRowProps): ReactElement {
  return (
    <>
      <ScalePressable accessibilityLabel={title} accessibilityHint={hint} onPress={flow.startFlow}>
        <RowContent
          title={title}
          titleTone={tone === 'danger' ? tone : undefined}
          subtitle={hint}
          icon={icon}
          tone={tone}
          endIcon="chevron-right"
        />
      </ScalePressable>
      {flow.dialog}
    </>
  );
}
