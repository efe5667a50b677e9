import { defineBackgroundTasks } from '@/core/background/tasks';
import { startCore } from '@/core/start';

/** Runs before any screen, and where the phone starts the app with none. */
export function boot(): void {
  defineBackgroundTasks();
  void startCore();
}
