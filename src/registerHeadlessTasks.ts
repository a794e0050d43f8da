import type { Adapters } from '@/core/adapters/Adapters';
import { refreshAlerts } from '@/features/alerts/alertScheduling';

/** Registers the code that the system runs while the app is closed. Call it at module scope. */
export function registerHeadlessTasks(adapters: Adapters): void {
  adapters.backgroundTask.defineTask(() => refreshAlerts(adapters.notificationScheduler));
}
