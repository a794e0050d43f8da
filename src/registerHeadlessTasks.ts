import type { Adapters } from '@/core/adapters/Adapters';
import { refreshAlerts } from '@/features/alerts/alertScheduling';
import { registerWidgets } from '@/features/widgets/registerWidgets';

/** Registers the code that the system runs while the app is closed. Call it at module scope. */
export function registerHeadlessTasks(adapters: Adapters): void {
  adapters.backgroundTask.defineTask(() => refreshAlerts(adapters.notificationScheduler));
  registerWidgets(adapters);
}
