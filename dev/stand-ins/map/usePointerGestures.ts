import { type DOMAttributes, type MouseEvent, type PointerEvent, useRef } from 'react';

import type { Point } from '@/shared/geometry';

const LONG_PRESS_MS = 500;
const DRAG_THRESHOLD = 5;
const ZOOM_PER_WHEEL_PIXEL = 1 / 250;

type Callbacks = {
  /** `target` is the element on which the drag started. */
  onDrag: (offset: Point, target: Element) => void;
  onZoom: (zoomDelta: number, focalPoint: Point) => void;
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
};

function getEventPoint(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** DOM event handlers that recognise a drag, pinch, wheel, tap and long press. */
export function usePointerGestures(callbacks: Callbacks): DOMAttributes<HTMLElement> {
  const pointers = useRef(new Map<number, { point: Point; target: Element }>());
  const longPressTimeout = useRef<number>(undefined);
  const isTap = useRef(true);

  function cancelTap() {
    isTap.current = false;
    clearTimeout(longPressTimeout.current);
  }

  function releasePointer(event: PointerEvent) {
    pointers.current.delete(event.pointerId);
    clearTimeout(longPressTimeout.current);
  }

  return {
    onPointerDown(event) {
      const point = getEventPoint(event);
      pointers.current.set(event.pointerId, { point, target: event.target as Element });
      cancelTap();
      if (pointers.current.size === 1) {
        isTap.current = true;
        longPressTimeout.current = window.setTimeout(() => {
          cancelTap();
          callbacks.onLongPress(point);
        }, LONG_PRESS_MS);
      }
    },
    onPointerMove(event) {
      const pointer = pointers.current.get(event.pointerId);
      const point = getEventPoint(event);
      if (!pointer || (isTap.current && computeDistance(point, pointer.point) < DRAG_THRESHOLD)) {
        return;
      }
      cancelTap();
      event.currentTarget.setPointerCapture(event.pointerId);
      const pivot = [...pointers.current.values()].find((other) => other !== pointer)?.point;
      if (pivot) {
        const scale = computeDistance(point, pivot) / computeDistance(pointer.point, pivot);
        callbacks.onZoom(Math.log2(scale), pivot);
      } else {
        const offset = { x: point.x - pointer.point.x, y: point.y - pointer.point.y };
        callbacks.onDrag(offset, pointer.target);
      }
      pointers.current.set(event.pointerId, { ...pointer, point });
    },
    onPointerUp: releasePointer,
    onPointerLeave: releasePointer,
    onClick(event) {
      if (isTap.current) {
        callbacks.onTap(getEventPoint(event));
      }
    },
    onWheel: (event) =>
      callbacks.onZoom(-event.deltaY * ZOOM_PER_WHEEL_PIXEL, getEventPoint(event)),
    onContextMenu: (event) => event.preventDefault(),
  };
}
