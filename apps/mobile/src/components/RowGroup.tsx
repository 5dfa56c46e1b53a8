import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface Props {
  title?: string;
  footer?: string;
  /** Rows straight on the page, under a line, with no card around them. */
  flat?: boolean;
  className?: string;
  children: ReactNode;
}

/** Draws a line between its direct children. */
export function RowGroup({ title, footer, flat, className = "", children }: Props): ReactNode {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {(flat || index > 0) && <View className="h-px bg-border" />}
        {row}
      </Fragment>
    ));
  return (
    <View className={`gap-2 ${className}`}>
      {title ? (
        <AppText heading={2} variant="row" weight="bold" tone="accent" className="pt-1">
          {title}
        </AppText>
      ) : null}
      {flat ? (
        <View>{rows}</View>
      ) : (
        <Card padded={false} className="px-3">
          {rows}
        </Card>
      )}
      {footer ? (
        <AppText variant="label" tone="quiet">
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}
