import { type ReactElement, useState } from 'react';

import type { IconName } from '@/types/presentation';

import { DividedCard } from './AppCard';
import { HeaderButton } from './HeaderButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type MenuProps = { title: string; items: readonly MenuItem[] };

/** A header button that opens a sheet of secondary actions. */
export function MenuButton({ title, items }: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon="dots-vertical" accessibilityLabel="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <DividedCard>
            {items.map((item) => (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </DividedCard>
        </Sheet>
      )}
    </>
  );
}

function MenuRow({ label, description, icon, isDestructive, onPress }: MenuItem): ReactElement {
  const tone = isDestructive ? 'danger' : undefined;
  return (
    <ListRow
      accessibilityLabel={label}
      title={label}
      titleTone={tone}
      subtitle={description}
      icon={icon}
      tone={tone}
      endIcon="chevron-right"
      onPress={onPress}
    />
  );
}
