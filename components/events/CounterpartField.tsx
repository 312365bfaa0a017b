import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { type EntityForm, setFieldValue, useFieldValue } from '@/components/form/use-entity-form';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { matchesSearchTerms, splitSearchTerms } from '@/lib/domain/search-text';
import { useCounterparts } from '@/lib/hooks/use-events';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { EventInput } from '@/types/event';

const MAX_SUGGESTION_COUNT = 4;

export function CounterpartField({ form }: { form: EntityForm<EventInput> }): ReactElement {
  const { data: counterparts = [] } = useCounterparts();
  const text = useFieldValue(form, 'counterpart') ?? '';
  const searchTerms = splitSearchTerms(text);
  const suggestions = counterparts
    .filter((counterpart) => counterpart !== text && matchesSearchTerms(counterpart, searchTerms))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField
        form={form}
        name="counterpart"
        label="Counterpart"
        hint="The contractor, agent or company."
        autoCapitalize="words"
      />
      <View style={layoutStyles.wrapRow}>
        {suggestions.map((suggestion) => (
          <ChoiceChip
            key={suggestion}
            label={suggestion}
            icon="history"
            accessibilityLabel={`Use ${suggestion}`}
            onPress={() => setFieldValue(form, 'counterpart', suggestion)}
          />
        ))}
      </View>
    </View>
  );
}
