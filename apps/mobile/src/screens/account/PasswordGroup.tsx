import type { AccountInfo } from "@hourfern/core/contracts";
import { useState, type ReactNode } from "react";

import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { showToast } from "@/lib/overlays";

import { PasswordSheet } from "./PasswordSheet";

export function PasswordGroup({
  profile,
  onChanged,
}: {
  profile: AccountInfo;
  onChanged: () => void;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const title = profile.hasPassword ? "Change password" : "Set a password";

  function finish(): void {
    setOpen(false);
    showToast({ message: "Password saved" });
    onChanged();
  }

  return (
    <>
      <RowGroup
        title="Signing in"
        footer="A code by email always works, with or without a password."
      >
        <Row icon="mail-outline" label="Email" value={profile.email} />
        <Row icon="key-outline" label={title} onPress={() => setOpen(true)} />
      </RowGroup>
      {isOpen && (
        <PasswordSheet
          title={title}
          profile={profile}
          onSaved={finish}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
