import { createStore, type StoreApi } from "zustand/vanilla";
import { applyChanges, diffWrites, getRevertWrites, type RowWrite } from "@/domain/world/rowChanges";
import type { RowChange, SaveLinkRow, World } from "@/domain/world/rows";
import { createWorldData, type WorldContent, type WorldData } from "@/domain/world/worldData";
import { createWorldRow, getActiveWorld, getNextOpenedAt } from "@/domain/world/worlds";
import type { WorldRepository } from "@/storage/worldRepository";

export type CommitResult =
  { status: "committed"; changes: readonly RowChange[]; undo: () => Promise<CommitResult> } | { status: "failed" };

/** `createWrites` receives the data as it stands after every earlier commit. */
export type Commit = (createWrites: (data: WorldData) => readonly RowWrite[]) => Promise<CommitResult>;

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

    function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = queueTail.then(task);
      queueTail = result.catch(() => undefined);
      return result;
    }

    function enqueueWrite(task: () => Promise<void>): Promise<boolean> {
      return enqueue(task).then(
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

    async function commitToWorld(worldId: string, createWrites: Parameters<Commit>[0]): Promise<CommitResult> {
      let changes: readonly RowChange[] = [];
      const isCommitted = await enqueueWrite(async () => {
        const data = await readData(worldId);
        changes = diffWrites(data, createWrites(data));
        if (changes.length === 0) return;
        await repository.writeChanges(worldId, changes);
        if (worldId === get().activeWorldId) set({ data: applyChanges(data, changes), loadStatus: "complete" });
      });
      if (!isCommitted) return { status: "failed" };
      return {
        status: "committed",
        changes,
        undo: () => commitToWorld(worldId, (data) => getRevertWrites(data, changes)),
      };
    }

    /** Reads the next active world before `write`, so that a failed read cannot follow a committed write. */
    async function setWorlds(worlds: readonly World[], write: () => Promise<void>): Promise<void> {
      const data = await readData(getActiveWorld(worlds).id);
      await write();
      set(createSnapshot(worlds, data));
    }

    async function updateWorld(worldId: string, fields: Partial<World>): Promise<void> {
      const worlds = get().worlds.map((world) => (world.id === worldId ? { ...world, ...fields } : world));
      const updatedWorld = worlds.find(({ id }) => id === worldId);
      if (!updatedWorld) throw new Error(`No world has worldId "${worldId}".`);
      await setWorlds(worlds, () => repository.updateWorld(updatedWorld));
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
        enqueue(async () => set({ data: await readData(get().activeWorldId), loadStatus: "complete" })).catch(() =>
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
      switchWorld: (worldId) => enqueueWrite(() => updateWorld(worldId, { openedAt: getNextOpenedAt(get().worlds) })),
      renameWorld: (worldId, name) => enqueueWrite(() => updateWorld(worldId, { name })),
      deleteWorld: (worldId) =>
        enqueueWrite(() => {
          const worlds = get().worlds.filter(({ id }) => id !== worldId);
          return worlds.length === 0 ? replaceWorlds([]) : setWorlds(worlds, () => repository.deleteWorld(worldId));
        }),
      replaceWorlds: (contents) => enqueueWrite(() => replaceWorlds(contents)),
      readWorldData: (worldId) => enqueue(() => readData(worldId)),
      readSaveLinks: () =>
        enqueue(async () => {
          const linksByWorldId = new Map<string, SaveLinkRow>();
          for (const { id } of get().worlds) {
            const link = await repository.readSaveLink(id);
            if (link) linksByWorldId.set(id, link);
          }
          return linksByWorldId;
        }),
      readAllWorlds: () =>
        enqueue(() =>
          Promise.all(get().worlds.map(async (world) => ({ world, rows: await repository.readRows(world.id) }))),
        ),
    };
  });
}
