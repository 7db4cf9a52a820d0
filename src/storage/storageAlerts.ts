export type StorageAlert = 'writeFailed' | 'unreadable' | 'historyFull';

type AlertListener = (alert: StorageAlert) => void;

let listener: AlertListener | null = null;
const pendingAlerts: StorageAlert[] = [];

/** Alerts raised during start-up wait for the listener, so that none goes unseen. */
export function raiseStorageAlert(alert: StorageAlert): void {
  if (listener) listener(alert);
  else pendingAlerts.push(alert);
}

export function subscribeToStorageAlerts(newListener: AlertListener): () => void {
  listener = newListener;
  pendingAlerts.splice(0).forEach((alert) => newListener(alert));
  return () => {
    listener = null;
  };
}
