import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type Spot = Schemas['SpotResponse'];
export type SpotState = Schemas['SpotState'];
export type Estimate = Schemas['EstimateResponse'];
export type HourlyForecast = Schemas['HourlyForecast'];
export type GroundState = Schemas['GroundState'];
export type Report = Schemas['ReportResponse'];
export type ReportTag = Schemas['ReportTag'];
export type Suggestion = Schemas['SuggestionResponse'];
export type FlaggedReport = Schemas['FlaggedReportResponse'];
export type ProviderStatus = Schemas['ProviderStatusResponse'];
