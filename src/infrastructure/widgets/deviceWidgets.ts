import { createWidget } from 'expo-widgets';

import type { WidgetBoard } from '@/domain/ports/widgets';
import { deviceTime } from '@/infrastructure/runtime/deviceTime';

import { iosTimeline } from './iosTimeline';
import { IosWordWidget } from './IosWordWidget';
import { WIDGET_NAME } from './widgetName';

// Creating it stores the layout in the app group, where the widget's process finds it.
const widget = createWidget(WIDGET_NAME, IosWordWidget);

/** The iOS version. Android and the web have files of their own. */
export const deviceWidgets: WidgetBoard = {
  publish: async (snapshot) => widget.updateTimeline(iosTimeline(snapshot, deviceTime())),
};
