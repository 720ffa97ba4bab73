import { create } from 'zustand';

import { popOperation, pushOperation, type EditHistory } from '@editing/history';
import type { EditOperation } from '@editing/operations';
import { throwIfAborted } from '@model/errors';
import type { WorldMap } from '@model/worldMap';
import { connectFoundedCapitals } from '@services/capitalRoads';
import { getServices } from '@services/registry';

import { commitChange, getLatestMap } from './mapStore';
import { showErrorToast } from './toastStore';

interface ActiveSession {
  projectId: string;
  /** The saved map, to which Revert returns. */
  baseMap: WorldMap;
  history: EditHistory;
}

/** The session of Edit Regions. It is absent until the stored operations have been replayed. */
export const useEditSessionStore = create<{ session?: ActiveSession }>(() => ({}));

function getSession(): ActiveSession {
  const { session } = useEditSessionStore.getState();
  if (!session) throw new Error('No edit session is open');
  return session;
}

export function getDraftMap(): WorldMap {
  return getSession().history.map;
}

export function countPendingEdits(): number {
  return useEditSessionStore.getState().session?.history.entries.length ?? 0;
}

async function restoreHistory(
  projectId: string,
  map: WorldMap,
  signal: AbortSignal,
): Promise<EditHistory> {
  const { projectStore, jobRunner } = getServices();
  const stored = await projectStore.getEditSession(projectId);
  if (!stored) return { map, entries: [] };
  const input = { map, operations: stored.stack };
  const { politics, entries } = await jobRunner.run('replayOperations', input, { signal });
  return { map: { ...map, politics }, entries };
}

/** Starts editing an open map, with the operations that were pending when the app last closed. */
export async function openEditSession(projectId: string, signal: AbortSignal): Promise<void> {
  const baseMap = await getLatestMap(projectId);
  const history = await restoreHistory(projectId, baseMap, signal);
  throwIfAborted(signal);
  useEditSessionStore.setState({ session: { projectId, baseMap, history } });
}

/** Frees the session's memory. Pending operations stay stored. */
export function closeEditSession(): void {
  useEditSessionStore.setState({ session: undefined });
}

/** Shows `history` at once and stores its operations, so that they survive the app being killed. */
function setHistory(history: EditHistory): void {
  const session = getSession();
  if (history === session.history) return;
  useEditSessionStore.setState({ session: { ...session, history } });
  const operations = history.entries.map(({ operation }) => operation);
  getServices().projectStore.saveEditSession(session.projectId, operations).catch(showErrorToast);
}

/** Throws the operation's refusal, if there is one. */
export function addPendingEdit(operation: EditOperation): void {
  setHistory(pushOperation(getSession().history, operation));
}

export function undoPendingEdit(): void {
  setHistory(popOperation(getSession().history));
}

export function revertPendingEdits(): void {
  setHistory({ map: getSession().baseMap, entries: [] });
}

/** Saves the pending operations as one change. If that fails, they stay pending. */
export async function commitPendingEdits(): Promise<void> {
  const { projectId, baseMap, history } = getSession();
  const map = await connectFoundedCapitals(getServices().jobRunner, baseMap, history.map);
  await commitChange(projectId, map, 'regions');
  useEditSessionStore.setState({
    session: { projectId, baseMap: map, history: { map, entries: [] } },
  });
}
