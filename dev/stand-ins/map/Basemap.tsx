import { useId } from 'react';

import { projectCoordinate } from '@/core/adapters/map/projection';
import type { Coordinate } from '@/shared/geography';
import type { Point } from '@/shared/geometry';
import { colors } from '@/shared/theme/tokens';

import basemap from './basemap.json';

type Position = [lon: number, lat: number];

// Paths are relative to a local origin because SVG transforms have single precision.
const PATH_ORIGIN = { lat: 38.7, lon: -9.15 };
const PATH_ZOOM = 12;

// The basemap has no streets, so from this zoom a grid shows that the map moves.
const GRID_MIN_ZOOM = 13;
const GRID_CELL_SIZE = 40;

function getFeatures(kind: string) {
  return basemap.features.filter((feature) => feature.properties.kind === kind);
}

function createPath(lines: Position[][]): string {
  const origin = projectCoordinate(PATH_ORIGIN, PATH_ZOOM);
  function formatPosition([lon, lat]: Position): string {
    const { x, y } = projectCoordinate({ lat, lon }, PATH_ZOOM);
    return `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`;
  }
  return lines.map((line) => `M${line.map(formatPosition).join('L')}`).join('');
}

const landPath = createPath(
  getFeatures('land').flatMap(({ geometry }) => geometry.coordinates as Position[][]),
);
const bridgePath = createPath(
  getFeatures('bridge').map(({ geometry }) => geometry.coordinates as Position[]),
);

type Props = { zoom: number; getScreenPoint: (coordinate: Coordinate) => Point };

export function Basemap({ zoom, getScreenPoint }: Props) {
  const gridId = useId();
  const origin = getScreenPoint(PATH_ORIGIN);
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <g
        transform={`translate(${origin.x} ${origin.y}) scale(${2 ** (zoom - PATH_ZOOM)})`}
        stroke={colors.mapRoad}
      >
        <path d={landPath} fill={colors.mapLand} vectorEffect="non-scaling-stroke" />
        <path d={bridgePath} fill="none" strokeWidth={2} vectorEffect="non-scaling-stroke" />
      </g>
      <pattern
        id={gridId}
        {...origin}
        width={GRID_CELL_SIZE}
        height={GRID_CELL_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <path d={`M0 ${GRID_CELL_SIZE}V0H${GRID_CELL_SIZE}`} fill="none" stroke={colors.mapRoad} />
      </pattern>
      {zoom >= GRID_MIN_ZOOM && <rect width="100%" height="100%" fill={`url(#${gridId})`} />}
      <g
        fill={colors.secondaryText}
        textAnchor="middle"
        style={{ font: '600 10px system-ui', letterSpacing: 1, textTransform: 'uppercase' }}
      >
        {getFeatures('label').map(({ geometry, properties }) => {
          const [lon, lat] = geometry.coordinates as Position;
          return (
            <text key={properties.name} {...getScreenPoint({ lat, lon })}>
              {properties.name}
            </text>
          );
        })}
      </g>
    </svg>
  );
}
