import { startPlanning } from '@/core/startPlanning';

/** A browser has no background tasks, and the rest of the core starts once it has been downloaded. */
export const boot = (): void => void startPlanning();
