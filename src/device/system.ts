export interface Storage {
  getItem(key: string): Promise<string | null>;
  /** Android cannot read back a `value` of more than 2 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Network {
  /** Reports the current state first, then each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Links {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that is opened while the app runs. */
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  openMaps(query: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

export interface KeepAwake {
  /** Keeps the display on until the returned function is called. */
  activate(): () => void;
}

export interface Lifecycle {
  /** Reports each move between the foreground and the background. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
