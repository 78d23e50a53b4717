import { accounts } from "./accounts";
import { auth } from "./auth";
import { common } from "./common";
import { editor } from "./editor";
import { importing } from "./importing";
import { insights } from "./insights";
import { lists } from "./lists";
import { planning } from "./planning";
import { queue } from "./queue";
import { settings } from "./settings";

export const messages = {
  accounts,
  auth,
  common,
  editor,
  importing,
  insights,
  lists,
  planning,
  queue,
  settings,
};
