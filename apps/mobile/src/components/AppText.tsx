import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { PlainText } from "./PlainElements";

const WEIGHTS = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const VARIANTS = {
  title: ["text-title", "bold"],
  heading: ["text-heading", "bold"],
  subheading: ["text-subheading", "bold"],
  section: ["text-section", "bold"],
  body: ["text-body", "regular"],
  row: ["text-row", "regular"],
  label: ["text-label", "regular"],
  caption: ["text-caption", "regular"],
} as const;

const TONES = {
  ink: "text-ink",
  quiet: "text-quiet",
  accent: "text-accent",
  onAccent: "text-on-accent",
  risk: "text-risk",
  work: "text-work-ink",
  private: "text-private-ink",
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  tone = "ink",
  weight,
  heading,
  className = "",
  children,
  ...props
}: Props): ReactNode {
  const [size, usualWeight] = VARIANTS[variant];
  const classNames = `${size} ${WEIGHTS[weight ?? usualWeight]} ${TONES[tone]} ${className}`;
  if (!heading && Object.keys(props).length === 0) {
    return <PlainText className={classNames}>{children}</PlainText>;
  }
  return (
    <Text
      {...(heading && { role: "heading", "aria-level": heading })}
      className={classNames}
      {...props}
    >
      {children}
    </Text>
  );
}
