import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { LineChart } from 'react-native-chart-kit/v2';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Svg } from 'react-native-svg';

import { eventInputSchema } from '@/lib/validations/event';

const PRELOAD_INTERVAL_MS = 150;

// With Metro's inlineRequires, a module is evaluated when one of its exports is first read.
const MODULE_LOADERS = [
  () => eventInputSchema,
  () => useForm,
  () => KeyboardAwareScrollView,
  () => Svg,
  () => LineChart,
  () => GestureDetector,
  () => BottomSheet,
];

/** Evaluates the largest libraries one at a time once the caller is displayed, instead of during a later press. */
export function useModulePreloading(): void {
  useEffect(() => {
    const timeoutIds = MODULE_LOADERS.map((loadModule, index) =>
      setTimeout(loadModule, (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, []);
}
