import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { RowContent } from '@/components/ui/ListRow';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/types/presentation';

import type { DataFlow } from './use-data-task';

type DataFlowRowProps = { flow: DataFlow; title: string; hint: string; icon: IconName; tone: Tone };

/** A row that starts `flow` and renders its dialogs. */
export function DataFlowRow({ flow, title, hint, icon, tone }: DataFlowRowProps): ReactElement {
  const titleText = (
    <AppText isBold tone={tone === 'danger' ? tone : undefined}>
      {title}
    </AppText>
  );
  return (
    <>
      <ScalePressable accessibilityLabel={title} accessibilityHint={hint} onPress={flow.startFlow}>
        <RowContent title={titleText} subtitle={hint} icon={icon} tone={tone} />
      </ScalePressable>
      {flow.dialog}
    </>
  );
}
