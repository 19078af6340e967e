import { createStore, type StoreApi } from "zustand/vanilla";
import { applyChanges, diffWrites, getRevertWrites, type RowWrite } from "@/domain/world/rowChanges";
import type { RowChange, SaveLinkRow, World } from "@/domain/world/rows";
import { createWorldData, type WorldContent, type WorldData } from "@/domain/world/worldData";
import { createWorldRow, getActiveWorld, getNextOpenedAt } from "@/domain/world/worlds";
import type { WorldRepository } from "@/storage/worldRepository";

export type CommitResult =
  { status: "committed"; changes: readonly RowChange[]; undo: () => Promise<CommitResult> } | { status: "failed" };

/** Receives the data as it stands after every earlier commit. */
type WriteFactory = (data: WorldData) => readonly RowWrite[];

export type Commit = (createWrites: WriteFactory) => Promise<CommitResult>;

interface WorldUpdate {
  name?: string | null;
  activate?: boolean;
}

interface WorldSnapshot {
  worlds: readonly World[];
  activeWorldId: string;
  data: WorldData;
  /** While "partial", `data` holds only the start-up rows. */
  loadStatus: "partial" | "complete" | "failed";
}

/** A write that returns a boolean resolves to false when it failed and changed nothing. */
export interface WorldState extends WorldSnapshot {
  completeLoad: () => Promise<void>;
  commit: Commit;
  /** Applies `update` in the same transaction. The `undo` of the result reverts only the rows. */
  commitToWorld: (worldId: string, createWrites: WriteFactory, update?: WorldUpdate) => Promise<CommitResult>;
  /** Creates a world from `writes` and activates it. */
  createWorld: (name: string | null, writes: readonly RowWrite[]) => Promise<boolean>;
  switchWorld: (worldId: string) => Promise<boolean>;
  renameWorld: (worldId: string, name: string) => Promise<boolean>;
  /** Deleting the only world leaves an empty one. */
  deleteWorld: (worldId: string) => Promise<boolean>;
  /** Replaces all user data. An empty list leaves one empty world. */
  replaceWorlds: (contents: readonly WorldContent[]) => Promise<boolean>;
  readWorldData: (worldId: string) => Promise<WorldData>;
  readSaveLinks: () => Promise<Map<string, SaveLinkRow>>;
  readAllWorlds: () => Promise<WorldContent[]>;
}

export type WorldStore = StoreApi<WorldState>;

interface WorldStoreOptions {
  repository: WorldRepository;
  createId: () => string;
  onWriteError: (error: unknown) => void;
}

function createSnapshot(worlds: readonly World[], data: WorldData): WorldSnapshot {
  return { worlds, activeWorldId: getActiveWorld(worlds).id, data, loadStatus: "complete" };
}

async function readStartupSnapshot({ repository, createId }: WorldStoreOptions): Promise<WorldSnapshot> {
  const worlds = await repository.readWorlds();
  if (worlds.length === 0) {
    const world = createWorldRow(createId(), null, []);
    await repository.insertWorld(world, []);
    return createSnapshot([world], createWorldData());
  }
  const rows = await repository.readStartupRows(getActiveWorld(worlds).id);
  return { ...createSnapshot(worlds, createWorldData(rows)), loadStatus: "partial" };
}

/** State changes only after its transaction commits, so the screen always matches the database. */
export async function openWorldStore(options: WorldStoreOptions): Promise<WorldStore> {
  const { repository, createId, onWriteError } = options;
  const startupSnapshot = await readStartupSnapshot(options);

  return createStore<WorldState>((set, get) => {
    let queueTail: Promise<unknown> = Promise.resolve();

    function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = queueTail.then(task);
      queueTail = result.catch(() => undefined);
      return result;
    }

    function enqueueWrite(task: () => Promise<void>): Promise<boolean> {
      return enqueueTask(task).then(
        () => true,
        (error: unknown) => {
          onWriteError(error);
          return false;
        },
      );
    }

    async function readData(worldId: string): Promise<WorldData> {
      const { activeWorldId, loadStatus, data } = get();
      if (worldId === activeWorldId && loadStatus === "complete") return data;
      return createWorldData(await repository.readRows(worldId));
    }

    async function writeWorld(worldId: string, createWrites: WriteFactory, update: WorldUpdate): Promise<RowChange[]> {
      const { worlds } = get();
      const world = worlds.find(({ id }) => id === worldId);
      if (!world) throw new Error(`No world has worldId "${worldId}".`);
      const { name = world.name, activate = false } = update;
      const openedAt = activate ? getNextOpenedAt(worlds) : world.openedAt;
      const isWorldChanged = activate || name !== world.name;
      const data = await readData(worldId);
      const changes = diffWrites(data, createWrites(data));
      if (changes.length === 0 && !isWorldChanged) return changes;

      const nextWorld = { ...world, name, openedAt };
      await repository.updateWorld(nextWorld, changes);
      const nextWorlds = isWorldChanged ? worlds.map((other) => (other === world ? nextWorld : other)) : worlds;
      const isActive = getActiveWorld(nextWorlds).id === worldId;
      set(isActive ? createSnapshot(nextWorlds, applyChanges(data, changes)) : { worlds: nextWorlds });
      return changes;
    }

    async function commitToWorld(
      worldId: string,
      createWrites: WriteFactory,
      update: WorldUpdate = {},
    ): Promise<CommitResult> {
      let changes: readonly RowChange[] = [];
      const isCommitted = await enqueueWrite(async () => {
        changes = await writeWorld(worldId, createWrites, update);
      });
      if (!isCommitted) return { status: "failed" };
      return {
        status: "committed",
        changes,
        undo: () => commitToWorld(worldId, (data) => getRevertWrites(data, changes)),
      };
    }

    async function updateWorld(worldId: string, update: WorldUpdate): Promise<boolean> {
      return (await commitToWorld(worldId, () => [], update)).status === "committed";
    }

    async function deleteWorld(worldId: string): Promise<void> {
      const worlds = get().worlds.filter(({ id }) => id !== worldId);
      if (worlds.length === 0) return replaceWorlds([]);
      // Reading first means that a failed read cannot follow a committed delete.
      const data = await readData(getActiveWorld(worlds).id);
      await repository.deleteWorld(worldId);
      set(createSnapshot(worlds, data));
    }

    async function replaceWorlds(contents: readonly WorldContent[]): Promise<void> {
      const nextContents = contents.length > 0 ? contents : [{ world: createWorldRow(createId(), null, []), rows: {} }];
      const worlds = nextContents.map(({ world }) => world);
      const data = createWorldData(nextContents[worlds.indexOf(getActiveWorld(worlds))]?.rows);
      await repository.replaceWorlds(nextContents);
      set(createSnapshot(worlds, data));
    }

    return {
      ...startupSnapshot,
      completeLoad: () =>
        enqueueTask(async () => set({ data: await readData(get().activeWorldId), loadStatus: "complete" })).catch(() =>
          set({ loadStatus: "failed" }),
        ),
      commit: (createWrites) => commitToWorld(get().activeWorldId, createWrites),
      createWorld: (name, writes) =>
        enqueueWrite(async () => {
          const world = createWorldRow(createId(), name, get().worlds);
          const changes = diffWrites(createWorldData(), writes);
          await repository.insertWorld(world, changes);
          set(createSnapshot([...get().worlds, world], applyChanges(createWorldData(), changes)));
        }),
      commitToWorld,
      switchWorld: (worldId) => updateWorld(worldId, { activate: true }),
      renameWorld: (worldId, name) => updateWorld(worldId, { name }),
      deleteWorld: (worldId) => enqueueWrite(() => deleteWorld(worldId)),
      replaceWorlds: (contents) => enqueueWrite(() => replaceWorlds(contents)),
      readWorldData: (worldId) => enqueueTask(() => readData(worldId)),
      readSaveLinks: () =>
        enqueueTask(async () => {
          const linksByWorldId = new Map<string, SaveLinkRow>();
          for (const { id } of get().worlds) {
            const link = await repository.readSaveLink(id);
            if (link) linksByWorldId.set(id, link);
          }
          return linksByWorldId;
        }),
      readAllWorlds: () =>
        enqueueTask(() =>
          Promise.all(get().worlds.map(async (world) => ({ world, rows: await repository.readRows(world.id) }))),
        ),
    };
  });
}
