import { AppRegistry, NativeModules } from "react-native";

export const APP_GROUP = "group.app.hourfern";

/** A widget as the Android library hands it to its native half. */
export interface WidgetNode {
  type: string;
  props: {
    text?: string;
    backgroundColor?: string;
    accessibilityLabel?: string;
    clickAction?: string;
    clickActionData?: object;
  };
  children: WidgetNode[];
}

type Drawing = Record<"light" | "dark", WidgetNode>;

const PLACED = {
  small: { widgetName: "NextTask", widgetId: 1, width: 170, height: 180 },
  medium: { widgetName: "TopTasks", widgetId: 2, width: 360, height: 180 },
};
type Size = keyof typeof PLACED;

const drawings = new Map<number, Drawing>();
const sharedDefaults = new Map<string, string>();
const headlessTasks = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name: string) =>
    Object.values(PLACED).filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (drawing: Drawing, _name: string, id: number) => drawings.set(id, drawing),
};

function store(key: string, value: string | number, group: string): void {
  sharedDefaults.set(`${group}/${key}`, String(value));
}

const reloadWidget = jest.fn();
Object.assign(globalThis.expo.modules, {
  ExtensionStorage: {
    setString: store,
    setInt: store,
    get: (key: string, group: string) => sharedDefaults.get(`${group}/${key}`) ?? null,
    reloadWidget,
  },
});

/** What an iOS widget shares with the app. */
export const appGroup = {
  reloadWidget,
  read: (key: string): unknown => JSON.parse(sharedDefaults.get(`${APP_GROUP}/${key}`) ?? "null"),
  write: (key: string, value: unknown) => store(key, JSON.stringify(value), APP_GROUP),
};

function nodesOf(node: WidgetNode): WidgetNode[] {
  return [node, ...node.children.flatMap(nodesOf)];
}

function drawingOf(size: Size): Drawing {
  const drawing = drawings.get(PLACED[size].widgetId);
  if (!drawing) throw new Error(`The ${size} widget has not been drawn`);
  return drawing;
}

async function runWidgetTask(size: Size, event: object): Promise<void> {
  const task = new Map(headlessTasks.mock.calls).get("RNWidgetBackgroundTask");
  if (!task) throw new Error("The app has not registered a widget handler");
  await task()({ ...PLACED[size], ...event });
}

/** An Android home screen with one widget of each size. */
export const launcher = {
  drawingOf,
  textsOf: (size: Size): string[] =>
    nodesOf(drawingOf(size).light).flatMap(({ props }) => props.text ?? []),
  control(size: Size, label: string): WidgetNode["props"] {
    const node = nodesOf(drawingOf(size).light).find(
      ({ props }) => props.accessibilityLabel === label,
    );
    if (!node) throw new Error(`The ${size} widget has no "${label}"`);
    return node.props;
  },
  /** The half-hourly update. */
  update: (size: Size) => runWidgetTask(size, { widgetAction: "WIDGET_UPDATE" }),
  click: (size: Size, { clickAction, clickActionData }: WidgetNode["props"]) =>
    runWidgetTask(size, {
      widgetAction: "WIDGET_CLICK",
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    }),
};

export function resetHomeScreen(): void {
  drawings.clear();
  sharedDefaults.clear();
  reloadWidget.mockClear();
}
