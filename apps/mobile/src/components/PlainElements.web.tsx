// These skip the hooks and the prop mapping of React Native for Web. global.css has their base styles.
import type { PropsWithChildren, ReactElement } from "react";

type Props = PropsWithChildren<{ className?: string }>;

export function PlainView({ className = "", children }: Props): ReactElement {
  return <div className={`plain-view ${className}`}>{children}</div>;
}

export function PlainText({ className = "", children }: Props): ReactElement {
  return (
    <div dir="auto" className={`plain-text ${className}`}>
      {children}
    </div>
  );
}
