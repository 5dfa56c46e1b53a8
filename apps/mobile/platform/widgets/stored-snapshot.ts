import { EMPTY_SNAPSHOT, widgetSnapshotSchema, type WidgetSnapshot } from "@hourfern/core/widgets";
import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "widget-snapshot";

export function storeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(snapshot));
}

/** A snapshot in an older version's shape counts as none, until the next replan replaces it. */
export async function storedSnapshot(): Promise<WidgetSnapshot> {
  const json = (await AsyncStorage.getItem(KEY)) ?? "null";
  return widgetSnapshotSchema.catch(EMPTY_SNAPSHOT).parse(JSON.parse(json));
}
