import type { ComponentType } from 'react';

import type { Size } from '@/shared/geometry';

import type { WidgetDrawing } from './WidgetDrawing';
import type { WidgetType } from './widgetTypes';

export type InstalledWidget = WidgetType & { id: string; spotId: string | null };

export type WidgetInstance = WidgetType &
  Size & { id: string; paint: (drawing: WidgetDrawing) => Promise<void> | void };

export type WidgetConfigurationProps = {
  widget: WidgetInstance;
  onFinish: (result: 'ok' | 'cancel') => void;
};

/** Decoded by `SharedSettings` in the iOS extension. */
export type SharedWidgetSettings = {
  apiUrl: string;
  labels: Record<string, string[]>;
  favouriteSpotIds: string[];
  hiddenReportIds: string[];
  pinnedSpotId: string | null;
  isRightToLeft: boolean;
  usesSerifHeadline: boolean;
};

/** The app's side. Android calls it for each widget; iOS runs no JavaScript and reads settings. */
export type WidgetDelegate = {
  buildSharedSettings: () => SharedWidgetSettings;
  updateWidget: (widget: WidgetInstance) => Promise<void>;
  deleteWidget: (widgetId: string) => Promise<void>;
  ConfigurationScreen: ComponentType<WidgetConfigurationProps>;
};

export type WidgetHost = {
  platform: 'android' | 'ios';
  /** Call it from the entry point: the system can start the app only to update a widget. */
  registerDelegate: (delegate: WidgetDelegate) => void;
  reloadWidgets: () => Promise<void>;
  listWidgets: () => Promise<InstalledWidget[]>;
  /** Opens the system's prompt to add a widget. Resolves to false where there is none. */
  requestPin: (type: WidgetType) => Promise<boolean>;
};
