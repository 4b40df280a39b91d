import type { WidgetBoard } from '@/domain/ports/widgets';

/** A browser has no widgets. */
export const deviceWidgets: WidgetBoard = { publish: async () => undefined };
