import type { ComponentType, PropsWithChildren } from "react";
import { Text, View } from "react-native";

type PlainComponent = ComponentType<PropsWithChildren<{ className?: string }>>;

// For the parts of list rows. With no other props, the browser can render each as a bare element.
export const PlainView: PlainComponent = View;
export const PlainText: PlainComponent = Text;
