// targets/widgets/WidgetContent.swift fills the same slots for iOS.
import { getUnixTime } from 'date-fns/getUnixTime';

import type { WidgetImage } from '@/core/adapters/widgetHost/WidgetDrawing';
import type { WidgetType } from '@/core/adapters/widgetHost/widgetTypes';
import type { Schemas, SpotState } from '@/core/api/types';
import { joinDetails } from '@/shared/text';

import type { Label, LabelFormatter, TextCandidates } from './labels';
import { type Chart, CHART_HOUR_COUNTS, type ChartType } from './layout/chartSvg';
import type { WidgetSnapshot } from './snapshot';

const APP_NAME = 'Enxuto';
const TICK_INTERVAL_HOURS = 3;
const TICK_COUNT = 4;

export type WidgetData = {
  spotId: string | null;
  /** Null until the spot has loaded once. */
  snapshot: WidgetSnapshot | null;
  isOffline: boolean;
  /** The reports that were flagged on this phone. */
  hiddenReportIds: string[];
};

/** The slots under the spot's name, from top to bottom. */
type Body = {
  tint?: SpotState | 'rain';
  image?: WidgetImage;
  caption?: TextCandidates;
  badge?: SpotState;
  headline: TextCandidates;
  isHeadlineLarge?: boolean;
  detail?: TextCandidates;
  chart?: Chart;
  ticks?: TextCandidates[];
  footer?: TextCandidates;
};

export type WidgetContent = Body & { name: TextCandidates; url: string };

function buildBody(
  { kind, style }: WidgetType,
  condition: Schemas['WidgetCondition'],
  image: WidgetImage | null,
  formatLabel: LabelFormatter,
): Body {
  const { state, chart: series, outlook, rainTotal } = condition;
  const isMedium = style === 'medium';
  const stateName = formatLabel(condition.stateName);
  const sentence = formatLabel(isMedium ? outlook.sentence : outlook.shortSentence);
  const summary = [...sentence.map((text) => joinDetails([stateName[0], text])), ...stateName];
  const stateBody = { tint: state, badge: state, headline: stateName, detail: sentence };
  const outlookBody = { badge: state, headline: isMedium ? summary : sentence };

  function buildChart(type: ChartType): Pick<Body, 'chart' | 'ticks'> {
    if (!series) {
      return {};
    }
    const tickStride = CHART_HOUR_COUNTS[type] / TICK_INTERVAL_HOURS / TICK_COUNT;
    const ticks = series.ticks.filter((_, index) => index % tickStride === 0).slice(0, TICK_COUNT);
    return { chart: { type, series }, ticks: isMedium ? ticks.map(formatLabel) : undefined };
  }

  switch (kind) {
    case 'status':
      return {
        ...stateBody,
        ...(isMedium && buildChart('states')),
        isHeadlineLarge: true,
        footer: formatLabel(condition.source),
      };
    case 'dryTime':
      if (style !== 'small') {
        return { ...outlookBody, tint: state, ...buildChart('dryChance') };
      }
      return {
        tint: state,
        caption: formatLabel(outlook.caption),
        headline: formatLabel(outlook.headline),
        isHeadlineLarge: true,
        ...buildChart('states'),
      };
    case 'rain':
      return {
        tint: 'rain',
        headline: formatLabel(condition.rain),
        ...buildChart('rain'),
        ...(rainTotal &&
          (isMedium ? { detail: formatLabel(rainTotal) } : { footer: formatLabel(rainTotal) })),
      };
    case 'photo': {
      const photoCaption = formatLabel(condition.photoCaption);
      if (image && condition.hasPhoto && style !== 'lockScreen') {
        const headline = isMedium ? summary : stateName;
        return { image, badge: state, headline, footer: photoCaption };
      }
      const footer = formatLabel(condition.source);
      return { tint: state, headline: photoCaption, detail: summary, footer };
    }
    case 'everything':
      return style === 'small'
        ? { ...stateBody, ...buildChart('forecast') }
        : { ...outlookBody, ...buildChart('forecast') };
  }
}

/** Keeps the headline and one more row, which is all that the Lock Screen has room for. */
function reduceToLockScreen(body: Body, isOffline: boolean): Body {
  const { badge, headline, detail, chart, footer } = body;
  if (isOffline) {
    return { badge, headline, footer };
  }
  return detail ? { badge, headline, detail } : { badge, headline, chart };
}

export function buildWidgetContent(
  type: WidgetType,
  { spotId, snapshot, isOffline, hiddenReportIds }: WidgetData,
  now: number,
  formatLabel: LabelFormatter,
): WidgetContent {
  const timeline = snapshot?.timeline;
  const needsSpot = spotId === null || timeline === null;
  const name = timeline ? [timeline.name, timeline.nameShort] : [APP_NAME];
  const url = needsSpot ? 'enxuto://widgets' : `enxuto://spot/${encodeURIComponent(spotId)}`;

  function buildMessage(phrase: Label['phrase']): WidgetContent {
    const detail = formatLabel({ phrase: needsSpot ? 'setUpHint' : 'refreshHint' });
    return { name, url, headline: formatLabel({ phrase }), detail };
  }

  if (needsSpot) {
    return buildMessage(spotId === null ? 'chooseSpot' : 'spotRemoved');
  }
  if (!timeline) {
    return buildMessage('notLoaded');
  }
  // The first entry also applies when the phone's clock is behind the server's.
  const condition = timeline.entries
    .filter(({ startsAt }, index) => index === 0 || startsAt <= getUnixTime(now))
    .at(-1)?.condition;
  if (!condition) {
    return buildMessage('outdated');
  }
  const isPhotoHidden = hiddenReportIds.some((id) => id === timeline.photo?.reportId);
  const body = buildBody(type, condition, isPhotoHidden ? null : snapshot.image, formatLabel);
  if (isOffline) {
    body.footer = formatLabel(condition.offlineSource);
  }
  return {
    name,
    url,
    ...(type.style === 'lockScreen' ? reduceToLockScreen(body, isOffline) : body),
  };
}
