import type { CollectibleType, MapPoint } from "@/domain/game/types";
import { DEFAULT_WORLD_SETTINGS } from "@/domain/game/worldSettings";
import {
  readDropPodOpened,
  readElevatorProgress,
  readExtractorSettings,
  readNodeOverride,
  readPlayerName,
  readPurchasedSchematicIds,
  readWorldSettings,
} from "./actorProperties";
import type { BodyVisitor } from "./body";
import type { Actor } from "./objectHeaders";
import type { PropertyList } from "./properties";
import type { SaveContents } from "./types";

/** Accumulates `SaveContents` from the actors of a save body. */
export class ContentsCollector implements BodyVisitor {
  readonly contents: SaveContents = {
    purchasedSchematicIds: [],
    completedElevatorPhaseCount: 0,
    targetPhaseDeliveredParts: [],
    collectedPointIds: { slug: [], somersloop: [], sphere: [], crashSite: [] },
    players: [],
    extractors: [],
    nodeOverrides: [],
    worldSettings: DEFAULT_WORLD_SETTINGS,
  };
  private readonly pointsByInstanceName = new Map<string, MapPoint>();
  private readonly collectedPoints = new Set<MapPoint>();

  constructor(mapPoints: readonly MapPoint[]) {
    for (const point of mapPoints) {
      this.pointsByInstanceName.set(point.id, point);
      if (point.legacyId) this.pointsByInstanceName.set(point.legacyId, point);
    }
  }

  selectActors(actors: readonly Actor[]): readonly Actor[] {
    const [player, secondPlayer] = actors.filter(({ kind }) => kind === "player");
    if (!player || secondPlayer) return actors;
    // A sole player needs no name, and reaching its record can mean inflating many more chunks.
    this.addPlayer(player, null);
    return actors.filter((actor) => actor !== player);
  }

  visitActor(actor: Actor, properties: PropertyList): void {
    const { contents } = this;
    switch (actor.kind) {
      case "schematicManager":
        contents.purchasedSchematicIds = readPurchasedSchematicIds(properties);
        break;
      case "phaseManager": {
        const { completedPhaseCount, deliveredParts } = readElevatorProgress(properties);
        contents.completedElevatorPhaseCount = completedPhaseCount;
        contents.targetPhaseDeliveredParts = deliveredParts;
        break;
      }
      case "gameState":
        contents.worldSettings = readWorldSettings(properties);
        break;
      case "player":
        this.addPlayer(actor, readPlayerName(properties));
        break;
      case "dropPod":
        if (readDropPodOpened(properties)) this.markCollected(actor.instanceName);
        break;
      case "node":
        this.addNodeOverride(actor, properties);
        break;
      case "extractor":
        this.addExtractor(actor, properties);
        break;
    }
  }

  /** Picking up a collectible and dismantling a drop pod both destroy the actor; nothing else records them. */
  visitDestroyedActor(instanceName: string): void {
    this.markCollected(instanceName);
  }

  private markCollected(instanceName: string): void {
    const { collectedPointIds } = this.contents;
    const point = this.pointsByInstanceName.get(instanceName);
    if (!point || !(point.type in collectedPointIds) || this.collectedPoints.has(point)) return;
    this.collectedPoints.add(point);
    collectedPointIds[point.type as CollectibleType].push(point.id);
  }

  private addPlayer({ position }: Actor, name: string | null): void {
    if (Object.values(position).every(Number.isFinite)) this.contents.players.push({ name, ...position });
  }

  private addNodeOverride(actor: Actor, properties: PropertyList): void {
    const { resourceId, purity } = readNodeOverride(properties);
    const point = this.pointsByInstanceName.get(actor.instanceName);
    if (point && (resourceId ?? purity)) this.contents.nodeOverrides.push({ pointId: point.id, resourceId, purity });
  }

  private addExtractor(actor: Actor, properties: PropertyList): void {
    const { resourceName, clockPct } = readExtractorSettings(properties);
    const point = this.pointsByInstanceName.get(resourceName);
    if (point) this.contents.extractors.push({ pointId: point.id, machineId: actor.className, clockPct });
  }
}
