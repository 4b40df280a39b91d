import type { ReminderKeeper } from '@/features/reminder/services/reminderKeeper';
import { serviceContext } from '@/hooks/serviceContext';

export const [ReminderContext, useReminder] = serviceContext<ReminderKeeper>();
