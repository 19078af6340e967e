import { randomUUID } from "expo-crypto";
import { gameFiles } from "@/services/gameFiles";
import type { Services } from "@/services/types";
import { display } from "./display";
import { files } from "./files";
import { hashing } from "./hashing";
import { preferences } from "./preferences";
import { sharing } from "./sharing";
import { openDatabase } from "./sqlite";

export const expoServices: Services = {
  openDatabase,
  files,
  sharing,
  hashing,
  preferences,
  gameFiles,
  createId: () => randomUUID(),
  display,
};
