import { createRequiredContext } from '@/lib/utils/required-context';

import type { AppServices } from './app-services';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
