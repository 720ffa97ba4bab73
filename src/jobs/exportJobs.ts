import { exportData } from '@export/dataExport';
import { findStructuralDefects } from '@model/invariants';

/** The jobs behind exports and backups. */
export const EXPORT_JOBS = { exportData, findMapDefects: findStructuralDefects };
