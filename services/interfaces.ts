import type { RandomSource } from '../utils/random';

export type KeyValueStorage = {
  /** Resolves to null when `key` is absent. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

export type Clock = {
  getNow: () => Date;
  /** For durations: unaffected by changes to the device's date and time. */
  getMonotonicMs: () => number;
};

export type DiagnosticEvent = {
  type: 'contentInvalid' | 'readFailed' | 'writeFailed' | 'crash';
  /** Fixed vocabulary such as a screen or error name. Never stored data or typed text. */
  detail: string;
};

/** Neither call throws or rejects. */
export type DiagnosticsSink = {
  enqueue: (event: DiagnosticEvent) => void;
  flush: () => Promise<void>;
};

export type Haptics = { signalAnswer: (isCorrect: boolean) => void };

export type Voice = {
  /** Calls `onEnd` when the utterance finishes, fails or is stopped. */
  speak: (text: string, onEnd: () => void) => void;
  stop: () => void;
};

export type Speech = {
  /** Without an offline English voice, resolves to null or, in some browsers, never resolves. */
  findVoice: () => Promise<Voice | null>;
};

export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

export type BackupFiles = {
  saveFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
};

export type InstanceLock = {
  /** Resolves once this is the only running instance. Calls `onBlocked` if it has to wait for another. */
  acquire: (onBlocked: () => void) => Promise<void>;
};

export type Installation = {
  /** Makes the app's files and storage durable where the platform does not do so on install. */
  prepareOfflineUse: () => Promise<void>;
  /** True where the platform evicts storage unless the app is added to the home screen. */
  needsHomeScreenInstall: boolean;
};

export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  diagnostics: DiagnosticsSink;
  haptics: Haptics;
  speech: Speech;
  backupFiles: BackupFiles;
  instanceLock: InstanceLock;
  installation: Installation;
};
