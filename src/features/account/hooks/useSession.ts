import type { AppSession } from '@/features/account/services/appSession';
import { serviceContext } from '@/hooks/serviceContext';

export const [SessionContext, useSession] = serviceContext<AppSession>();
