import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetBoard, WidgetSnapshot } from '@/domain/ports/widgets';
import { deviceTime } from '@/infrastructure/runtime/deviceTime';
import { deviceStore } from '@/infrastructure/storage/deviceStore';
import { palettes } from '@/theme/palettes';

import { AndroidWordWidget } from './AndroidWordWidget';
import { faceAt } from './widgetFace';
import { WIDGET_NAME } from './widgetName';

const SNAPSHOT_KEY = 'widgetSnapshot';
/** Android wakes a widget no more often. Turning faster would skip every other word. */
const SHORTEST_INTERVAL_MIN = 30;

function draw(snapshot: WidgetSnapshot | null, size: WidgetInfo): WidgetRepresentation {
  const face = faceAt(snapshot, deviceTime(), SHORTEST_INTERVAL_MIN);
  return {
    light: AndroidWordWidget({ face, size, palette: palettes.light }),
    dark: AndroidWordWidget({ face, size, palette: palettes.dark }),
  };
}

// Android runs this with no screen: when a widget is added or resized, and every half hour.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  const [stored] = await deviceStore.read([SNAPSHOT_KEY]);
  renderWidget(draw(stored ? (JSON.parse(stored) as WidgetSnapshot) : null, widgetInfo));
});

export const deviceWidgets: WidgetBoard = {
  async publish(snapshot) {
    if (snapshot) await deviceStore.write([[SNAPSHOT_KEY, JSON.stringify(snapshot)]]);
    else await deviceStore.remove([SNAPSHOT_KEY]);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (size) => draw(snapshot, size),
    });
  },
};
