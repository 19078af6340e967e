import { createRandom } from "@/test/random";
import { buildBody, buildSave, encodeChunks, type SaveSpec } from "@/test/saves/buildSave";
import { createFloat } from "@/test/saves/encoding";
import { findPointIds, mapData, parseBytes } from "@/test/saves/parseBuiltSave";
import {
  createComponent,
  createDropPod,
  createGameState,
  createMinerMk2,
  createNode,
  createPhaseManager,
  createPlayer,
  createSchematicManager,
} from "@/test/saves/saveObjects";

const CASE_COUNT = 250;
const BOUNDARY_VALUES = [0, 1, -1, -4, 4096, 2 ** 24, 2 ** 31 - 1, -(2 ** 31)];
const [slugId, crashSiteId, nodeId] = (["slug", "crashSite", "node"] as const).map(
  (type) => findPointIds({ type })[0]!,
);
const mapPoints = [slugId, crashSiteId, nodeId].map((id) => mapData.pointsById.get(id!)!);

const contents: SaveSpec = {
  streamingLevels: [{ objects: [createDropPod(crashSiteId!, true), createComponent()], destroyedIds: [slugId!] }],
  objects: [
    createSchematicManager(["Schematic_1-1_C"]),
    createPhaseManager(1, [{ itemId: "Desc_SpaceElevatorPart_1_C", amount: 5 }]),
    createGameState(createFloat("mPartsCostMultiplier", 2)),
    createNode(nodeId!, "Desc_Coal_C", "RP_Pure"),
    createPlayer({ x: 1, y: 2, z: 3 }, "Ada"),
    createPlayer({ x: 4, y: 5, z: 6 }, "Bo"),
    createMinerMk2(nodeId!, 1.5),
    createComponent(),
  ],
  unresolvedDestroyedIds: [slugId!],
};

type Mutation = (bytes: Buffer, pickIndex: (length: number) => number) => Buffer;

const flipBit: Mutation = (bytes, pickIndex) => {
  const offset = pickIndex(bytes.length);
  return Buffer.from(bytes).fill(bytes.readUint8(offset) ^ (1 << pickIndex(8)), offset, offset + 1);
};
const writeBoundaryValue: Mutation = (bytes, pickIndex) => {
  const copy = Buffer.from(bytes);
  copy.writeInt32LE(BOUNDARY_VALUES[pickIndex(BOUNDARY_VALUES.length)]!, pickIndex(bytes.length - 4));
  return copy;
};
const truncate: Mutation = (bytes, pickIndex) => bytes.subarray(0, pickIndex(bytes.length));

async function parseMutations(bytes: Buffer, mutate: Mutation, toFile: (mutatedBytes: Buffer) => Buffer) {
  const random = createRandom(bytes.length);
  const files = Array.from({ length: CASE_COUNT }, () =>
    toFile(mutate(bytes, (length) => Math.floor(random() * length))),
  );
  return Promise.all(files.map((file) => parseBytes(file, { mapPoints })));
}

describe.each([46, 52, 60])("save version %i", (saveVersion) => {
  const spec = { ...contents, saveVersion };
  const body = buildBody(spec);
  // The file gets a matching size and MD5, so that the damage reaches the body parser.
  const wrapBody = (mutatedBody: Buffer) => buildSave(spec, encodeChunks(mutatedBody));

  it("reports every truncated body as corrupted", async () => {
    // A cut four bytes after the records would be a valid editor trailer, so the cuts stop short of there.
    const editedBody = buildBody({ ...spec, hasEditorTrailer: true });
    const results = await parseMutations(editedBody, truncate, wrapBody);
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set(["corrupted"]));
  });

  it.each([
    ["changed bits", flipBit],
    ["extreme counts", writeBoundaryValue],
  ])("returns a result for bodies with %s", async (_name, mutate) => {
    const statuses = (await parseMutations(body, mutate, wrapBody)).map(({ status }) => status);
    expect(statuses).toEqual(expect.arrayContaining(["parsed", "corrupted"]));
  });

  it("never returns different contents for a file with a changed bit", async () => {
    const file = buildSave(spec);
    const headerSize = buildSave(spec, []).length;
    const expected = await parseBytes(file, { mapPoints });
    const joinHeader = (chunkBytes: Buffer) => Buffer.concat([file.subarray(0, headerSize), chunkBytes]);
    const results = await parseMutations(file.subarray(headerSize), flipBit, joinHeader);
    const acceptedResults = results.filter(({ status }) => status !== "corrupted");
    expect(acceptedResults).toEqual(acceptedResults.map(() => expected));
  });

  it("returns a result for headers with extreme values", async () => {
    const chunks = encodeChunks(body);
    const joinChunks = (header: Buffer) => Buffer.concat([header, ...chunks]);
    const results = await parseMutations(buildSave(spec, []), writeBoundaryValue, joinChunks);
    expect(results.map(({ status }) => status)).toEqual(expect.arrayContaining(["corrupted", "notWorldSave"]));
  });
});
