import { AppButton } from '@/components/ui/AppButton';
import { Sheet } from '@/components/ui/Sheet';
import type { DatePickerProps } from '@/lib/services/app-services';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, RADII } from '@/lib/theme/tokens';
import { type ReactElement, useRef } from 'react';

export function BrowserDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colorScheme, inputOutline } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        aria-label="Calendar"
        defaultValue={initialDate}
        min={minDate}
        max={maxDate}
        style={{
          colorScheme,
          padding: 14,
          border: `1px solid ${inputOutline}`,
          borderRadius: RADII.control,
          font: `17px ${FONT_FAMILIES.regular}`,
        }}
      />
      <AppButton label="Done" onPress={() => onSelect(inputRef.current?.value || initialDate)} />
    </Sheet>
  );
}
