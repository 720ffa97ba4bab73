import type { RenderData } from '@cartography/renderData';
import type { EditOperation } from '@editing/operations';
import type { ChangeKind, InputMask, InputMode, MapProject } from '@model/project';
import type { EntityRef, WorldMap } from '@model/worldMap';

import type { FileReader, FileWriter } from './fileSystem';

/** A stored map whose record cannot be read. It can only be deleted. */
export interface UnreadableProject {
  id: string;
  reason: 'damagedMap' | 'newerVersion';
}

export interface ProjectListing {
  projects: MapProject[];
  unreadableProjects: UnreadableProject[];
}

export interface StoredMap {
  project: MapProject;
  /** A region's map has its planet's current names and colours. */
  map: WorldMap;
  /** A cache: absent after an import, or when it was made by another `RENDER_DATA_VERSION`. */
  renderData?: RenderData;
}

/** What a save writes besides the record. Omitted parts keep their stored value. */
export interface ProjectContent {
  map?: WorldMap;
  /** With `map`: keeps the replaced revision, so that `undoLastChange` can restore it. */
  change?: ChangeKind;
  renderData?: RenderData;
  mask?: InputMask;
  thumbnailPng?: Uint8Array;
}

/** Pending edits of Edit Regions mode. Replaying `stack` on the stored map restores them. */
export interface EditSession {
  projectId: string;
  stack: EditOperation[];
  baseSnapshotPath: string;
}

export interface TransferOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface BackupSummary {
  /** The maps that were left out because their files are damaged. */
  damagedMapNames: string[];
}

/**
 * The library of maps. Calls run one at a time, in order, and each write is all or nothing.
 * A failed write rejects with `storageFull`; an invalid file with `damagedMap` or `newerVersion`.
 */
export interface ProjectStore {
  /** Reads records only. */
  list(): Promise<ProjectListing>;
  get(id: string): Promise<StoredMap>;
  /** Resolves with the record as stored. Saving a `map` ends the project's edit session. */
  save(project: MapProject, content?: ProjectContent): Promise<MapProject>;
  /** Like `save`, but applies `changes` to the stored record, so no concurrent change is lost. */
  update(id: string, changes: Partial<MapProject>, content?: ProjectContent): Promise<MapProject>;
  /** A planet's regions are copied with it. */
  duplicate(id: string, name: string): Promise<MapProject>;
  /** A planet's regions are deleted with it, unless `keepRegions` makes them stand alone. */
  delete(id: string, options?: { keepRegions: boolean }): Promise<void>;
  undoLastChange(id: string): Promise<StoredMap>;
  getMask(id: string): Promise<InputMask>;
  /** The cells of a mask that the user has drawn and not yet generated a map from. */
  getDraftMask(mode: InputMode): Promise<Uint8Array | undefined>;
  /** Without `cells`, deletes the draft. */
  saveDraftMask(mode: InputMode, cells?: Uint8Array): Promise<void>;
  getThumbnailUri(project: MapProject): Promise<string | undefined>;
  getEditSession(id: string): Promise<EditSession | undefined>;
  /** An empty `stack` ends the session. */
  saveEditSession(id: string, stack: EditOperation[]): Promise<void>;
  /** For an entity that a planet owns: the names of its kind on the planet and in its regions. */
  listRelatedNames(id: string, entity: EntityRef): Promise<string[]>;
  getUsedBytes(): Promise<number>;
  /** Writes the maps as a `.landfold` archive. A planet brings its regions. */
  exportBackup(
    ids: string[],
    writer: FileWriter,
    options?: TransferOptions,
  ): Promise<BackupSummary>;
  /** Adds the archive's maps under new ids: all of them or, on any error, none. */
  importBackup(reader: FileReader, options?: TransferOptions): Promise<MapProject[]>;
}
