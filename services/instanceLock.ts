import type { InstanceLock } from './interfaces';

// Android and iOS run one instance of the app.
export const instanceLock: InstanceLock = { acquire: () => Promise.resolve() };
