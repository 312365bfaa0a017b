import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import type { IconName } from '@/types/presentation';

type NoBuildingsMessageProps = { title?: string; icon?: IconName; message: string; children?: ReactNode };

/** The empty state of every screen that needs at least one building. */
export function NoBuildingsMessage({
  title = 'Add your first building',
  icon = 'office-building-plus',
  message,
  children,
}: NoBuildingsMessageProps): ReactElement {
  return (
    <EmptyMessage icon={icon} title={title} message={message}>
      <AppButton label="Add building" icon="plus" onPress={() => router.navigate('/forms/building/new')} />
      {children}
    </EmptyMessage>
  );
}
