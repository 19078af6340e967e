import { nodeHashing } from "@/test/nodeHashing";
import { buildSave } from "@/test/saves/buildSave";
import { readSaveFile } from "./readSaveFile";

const bytes = buildSave();
const options = { ...nodeHashing, mapPoints: [] };
const createFile = (name: string, sizeBytes = bytes.length) => ({
  name,
  sizeBytes,
  readBytes: jest.fn(async () => bytes),
});

it.each(["world.sav", "WORLD.SAV", "my.world.Sav"])("accepts the file name %s", async (fileName) => {
  const fileHash = await nodeHashing.computeSha256(bytes);
  expect(await readSaveFile(createFile(fileName), options)).toMatchObject({ status: "parsed", fileName, fileHash });
});

it.each([
  ["world.sav.zip", 1000, "wrongExtension"],
  ["worldsav", 1000, "wrongExtension"],
  ["world.sav", 200 * 1024 * 1024 + 1, "tooLarge"],
])("refuses %s of %i bytes without reading it", async (fileName, sizeBytes, status) => {
  const file = createFile(fileName, sizeBytes);
  expect(await readSaveFile(file, options)).toEqual({ status });
  expect(file.readBytes).not.toHaveBeenCalled();
});
