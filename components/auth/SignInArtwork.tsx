import type { ReactNode } from "react";

export function SignInArtwork(): ReactNode {
  return null;
}
