import type { SyncRunner } from '@/features/sync/services/syncRunner';
import { serviceContext } from '@/hooks/serviceContext';

export const [SyncContext, useSync] = serviceContext<SyncRunner>();
