import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { AttentionCard } from '@/components/ui/AttentionCard';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { RowContent } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { buildBuildingOptions } from '@/lib/utils/select-options';
import type { CsvPreview } from '@/types/csv-import';
import type { SelectOption } from '@/types/presentation';

import type { PreviewControlProps } from './BuildingChips';
import { DATE_ORDER_OPTIONS, ENCODING_OPTIONS } from './import-text';

type ImportPromptProps = PreviewControlProps & { onPickFile: () => void };

/** Returns whether `ImportPrompt` must be resolved before the rows can be listed. */
export function isInputRequired(preview: CsvPreview): boolean {
  return preview.fileError !== null || preview.violation !== null || isBuildingMissing(preview);
}

/** Asks for the option that the file does not determine, or explains why the file cannot be imported. */
export function ImportPrompt({
  preview,
  buildings,
  onChange,
  onPickFile,
}: ImportPromptProps): ReactElement | null {
  if (isBuildingMissing(preview)) {
    return (
      <QuestionCard
        title="Which building are these records for?"
        message="The file doesn't name one."
        options={buildBuildingOptions(buildings)}
        onSelect={(buildingId) => onChange({ buildingAssignments: [{ name: null, buildingId }] })}
      />
    );
  }
  const message = preview.fileError?.message ?? preview.violation?.userMessage;
  if (message === undefined) return null;

  switch (preview.fileError?.code) {
    case 'encoding':
      return (
        <QuestionCard
          title="How was this file saved?"
          message={message}
          options={ENCODING_OPTIONS}
          onSelect={(encoding) => onChange({ encoding })}
        />
      );
    case 'ambiguousDateOrder':
      return (
        <QuestionCard
          title="Day first or month first?"
          message={message}
          options={DATE_ORDER_OPTIONS}
          onSelect={(dateOrder) => onChange({ dateOrder })}
        />
      );
    case 'missingColumns':
      return <QuestionCard title="Which column is which?" message={message} />;
    default:
      return (
        <EmptyMessage
          icon="file-alert-outline"
          tone="danger"
          title="This file can't be imported"
          message={message}
        >
          <AppButton label="Choose another file" onPress={onPickFile} />
        </EmptyMessage>
      );
  }
}

/** Returns whether no row names a building and none is selected. */
function isBuildingMissing({ request, buildingAssignments }: CsvPreview): boolean {
  return (
    buildingAssignments[0]?.buildingId === null &&
    request.rows.every(({ buildingName }) => buildingName === null)
  );
}

type QuestionCardProps<Value> = {
  title: string;
  message: string;
  options?: readonly SelectOption<Value>[];
  onSelect?: (value: Value) => void;
};

function QuestionCard<Value extends string>({
  title,
  message,
  options,
  onSelect,
}: QuestionCardProps<Value>): ReactElement {
  return (
    <AttentionCard tone="warning">
      <RowContent icon="help-circle-outline" tone="warning" title={title} subtitle={message} />
      {options?.map((option) => (
        <OptionRow
          key={option.value}
          option={option}
          isSelected={false}
          onPress={() => onSelect?.(option.value)}
        />
      ))}
    </AttentionCard>
  );
}
