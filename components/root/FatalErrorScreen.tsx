import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { UnsupportedSchemaVersionError } from '@/lib/domain/schema-version';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';

import { AppThemeProvider } from './AppThemeProvider';

type FatalErrorScreenProps = { error: Error; retry: () => unknown };

/** Displayed when the database cannot be opened or a render throws. It depends on no provider. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <AppThemeProvider themeMode="system">
      <FatalErrorContent {...props} />
    </AppThemeProvider>
  );
}

function FatalErrorContent({ error, retry }: FatalErrorScreenProps): ReactElement {
  const styles = useStyles();
  const message =
    error instanceof UnsupportedSchemaVersionError
      ? 'It was saved by a newer Munafuda. Update the app, then try again. Your records are untouched.'
      : 'Your records are untouched. If trying again does not help, free some storage and restart the phone.';
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyMessage
          icon="book-alert-outline"
          tone="danger"
          title="Couldn't open your notebook"
          message={message}
        >
          <AppButton label="Try again" onPress={retry} />
        </EmptyMessage>
        <AppText variant="caption" tone="neutral" isCentered selectable>
          Technical detail: {error.message}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.screen },
}));
