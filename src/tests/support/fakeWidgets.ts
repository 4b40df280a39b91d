// Stands in for the native side of both widget libraries. Import it before anything that loads them.
import { Platform } from 'react-native';

import { renderLayout, type SwiftUiNode } from './widgetRuntime';

export const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium'] as const;
export const LOCK_SCREEN_FAMILIES = ['accessoryRectangular', 'accessoryInline'] as const;
export const IOS_FAMILIES = [...HOME_SCREEN_FAMILIES, ...LOCK_SCREEN_FAMILIES];
export type WidgetFamily = (typeof IOS_FAMILIES)[number] | 'android';
/** The widgets of the platform under test. */
export const WIDGET_FAMILIES: WidgetFamily[] = Platform.OS === 'ios' ? IOS_FAMILIES : ['android'];

interface AndroidNode {
  type: string;
  props: Record<string, unknown> & { text?: string };
  children?: AndroidNode[];
}

export const iosHost = {
  name: '',
  layout: '',
  timeline: [] as { timestamp: number; props: object }[],
};

export const androidHost = {
  placed: { widgetName: 'WordWidget', widgetId: 1, width: 160, height: 180 },
  drawn: undefined as { light: AndroidNode; dark: AndroidNode } | undefined,
  task: undefined as ((data: object) => Promise<void>) | undefined,
};

export function resetWidgets(): void {
  iosHost.timeline = [];
  androidHost.drawn = undefined;
}

/** Draws the timeline's entry for `time`, or the placeholder when there is none. */
export function iosWidgetAt(family: WidgetFamily, time: number, environment = {}): SwiftUiNode {
  const entry = iosHost.timeline.findLast(({ timestamp }) => timestamp <= time);
  return renderLayout(iosHost.layout, entry?.props ?? {}, {
    widgetFamily: family,
    widgetRenderingMode: family.startsWith('accessory') ? 'vibrant' : 'fullColor',
    colorScheme: 'light',
    timestamp: time,
    ...environment,
  });
}

/** Wakes the widget's background task at `time`, as Android does with the app closed. */
export async function androidWidgetAt(
  time: number,
): Promise<{ light: AndroidNode; dark: AndroidNode }> {
  const { now } = Date;
  Date.now = () => time;
  try {
    await androidHost.task!({ ...androidHost.placed, widgetAction: 'WIDGET_UPDATE' });
  } finally {
    Date.now = now;
  }
  return androidHost.drawn!;
}

const iosTexts = (node?: SwiftUiNode | null): string[] =>
  node ? [node.props.text ?? [], ...[node.props.children].flat().map(iosTexts)].flat() : [];

export const androidTexts = (node: AndroidNode): string[] =>
  [node.props.text ?? [], ...(node.children ?? []).map(androidTexts)].flat();

/** The texts that a widget shows at `time`, top to bottom, if the app stays closed until then. */
export async function widgetTexts(family: WidgetFamily, time = Date.now()): Promise<string[]> {
  if (family === 'android') return androidTexts((await androidWidgetAt(time)).light);
  return iosTexts(iosWidgetAt(family, time));
}

const isPlist = (value: unknown): boolean =>
  value != null && (typeof value !== 'object' || Object.values(value).every(isPlist));

class NativeWidget {
  constructor(name: string, layout: string) {
    Object.assign(iosHost, { name, layout });
  }

  updateTimeline(timeline: typeof iosHost.timeline) {
    if (!isPlist(timeline)) throw new Error('UserDefaults cannot hold null');
    iosHost.timeline = timeline;
  }
}

jest.doMock('expo-widgets/build/ExpoWidgets', () => ({
  __esModule: true,
  default: { Widget: NativeWidget },
}));

jest.doMock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (name: string) =>
      [androidHost.placed].filter(({ widgetName }) => widgetName === name),
    drawWidgetById: (drawn: typeof androidHost.drawn) => void (androidHost.drawn = drawn),
  },
}));

jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    ...jest.requireActual('react-native/Libraries/ReactNative/AppRegistry').AppRegistry,
    registerHeadlessTask: (_key: string, provide: () => typeof androidHost.task) =>
      void (androidHost.task = provide()),
  },
}));
