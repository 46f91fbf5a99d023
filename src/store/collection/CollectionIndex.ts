import { type Creature, listScreenshotUris } from '../../../domain/src';
import {
  INITIAL_METADATA,
  type CollectionChanges,
  type CollectionRecord,
  type SyncMetadata,
} from './types';

function setMembership(ids: Set<string>, id: string, isMember: boolean): void {
  if (isMember) {
    ids.add(id);
  } else {
    ids.delete(id);
  }
}

/** The stored collection in memory. It is mutable so that a change copies nothing. */
export class CollectionIndex {
  readonly records = new Map<string, CollectionRecord>();
  readonly buddyIds = new Set<string>();
  readonly pendingIds = new Set<string>();
  readonly rejectedIds = new Set<string>();
  readonly screenshotIds = new Set<string>();
  readonly corruptIds: Set<string>;
  metadata: SyncMetadata = INITIAL_METADATA;
  private creatures: Creature[] | undefined;

  constructor(corruptIds: string[]) {
    this.corruptIds = new Set(corruptIds);
  }

  findCreature(id: string): Creature | undefined {
    return this.records.get(id)?.creature ?? undefined;
  }

  /** Returns the same array until a creature changes. */
  listCreatures(): Creature[] {
    if (!this.creatures) {
      const creatures: Creature[] = [];
      this.records.forEach(({ creature }) => creature && creatures.push(creature));
      this.creatures = creatures;
    }
    return this.creatures;
  }

  /** Returns each distinct screenshot URI, local or uploaded. */
  listScreenshotUris(): string[] {
    const uris = [...this.screenshotIds].flatMap(id => listScreenshotUris(this.findCreature(id)!));
    return [...new Set(uris)];
  }

  applyChanges({ records = [], removedIds = [], metadata }: CollectionChanges): void {
    removedIds.forEach(id => this.setRecord(id, undefined));
    records.forEach(record => this.setRecord(record.id, record));
    this.metadata = metadata ?? this.metadata;
  }

  private setRecord(id: string, record: CollectionRecord | undefined): void {
    const creature = record?.creature ?? undefined;
    if (creature !== this.findCreature(id)) {
      this.creatures = undefined;
    }
    if (record) {
      this.records.set(id, record);
    } else {
      this.records.delete(id);
    }
    const hasScreenshot = creature?.megaForms.some(mega => mega.screenshotUri !== null);
    setMembership(this.buddyIds, id, creature?.isBuddy === true);
    setMembership(this.pendingIds, id, record?.syncState === 'pending');
    setMembership(this.rejectedIds, id, record?.syncState === 'rejected');
    setMembership(this.screenshotIds, id, hasScreenshot === true);
    this.corruptIds.delete(id);
  }
}
