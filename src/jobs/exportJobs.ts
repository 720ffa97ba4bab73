import { exportData } from '@export/dataExport';
import { findStructuralDefects } from '@model/structuralDefects';

/** The jobs behind exports and backups. */
export const EXPORT_JOBS = { exportData, findMapDefects: findStructuralDefects };
