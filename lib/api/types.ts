import type { components } from "./schema.gen";

export type Owner = components["schemas"]["Owner"];
export type Session = components["schemas"]["Session"];
