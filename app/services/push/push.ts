/** An alert in the words of its notification. Its `id` is the alert's. */
export type AlertMessage = {id: string; title: string; body: string};

type Unsubscribe = () => void;

export interface Push {
  /** Resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** From now on, alerts arrive while the app is closed too. */
  registerDevice(): Promise<void>;
  unregisterDevice(): Promise<void>;
  /** Hears of each alert that arrives while the app runs. */
  onAlert(listener: (message: AlertMessage) => void): Unsubscribe;
}

/** The system's notifications. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  /** Absent where an app cannot open its own settings. */
  openSettings?(): void;
  /** Showing an id again replaces its notification. */
  show(message: AlertMessage): Promise<void>;
  /** Without `ids`, all of them. */
  withdraw(ids?: string[]): Promise<void>;
  /** Hears of each tap, and of one that came before anything listened. */
  onTap(listener: (id: string) => void): Unsubscribe;
}

/** Work that the system wakes the app for. */
export interface BackgroundTask {
  schedule(everyMinutes: number, work: () => Promise<void>): Promise<void>;
  cancel(): Promise<void>;
}
