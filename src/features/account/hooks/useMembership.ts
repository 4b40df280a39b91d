import type { Membership } from '@/features/account/services/membership';
import { serviceContext } from '@/hooks/serviceContext';

export const [MembershipContext, useMembership] = serviceContext<Membership>();
