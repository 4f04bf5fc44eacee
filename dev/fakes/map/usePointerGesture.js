import {useRef} from 'react';

const MAX_TAP_DISTANCE_PX = 4;

function measureDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns DOM handlers that report a drag's steps as `onDrag({x, y})`, a pinch's
 * as `onPinch(scale)`, and the release as `onDragEnd()` or `onTap(event)`.
 */
export function usePointerGesture({onDrag, onPinch, onDragEnd, onTap}) {
  const {current: gesture} = useRef({points: new Map(), distance: 0});

  function endPointer(event) {
    if (!gesture.points.delete(event.pointerId) || gesture.points.size > 0) {
      return;
    }
    if (gesture.distance > MAX_TAP_DISTANCE_PX) {
      onDragEnd();
    } else {
      onTap(event);
    }
    gesture.distance = 0;
  }

  return {
    onPointerDown(event) {
      event.stopPropagation();
      event.target.setPointerCapture(event.pointerId);
      gesture.points.set(event.pointerId, {x: event.clientX, y: event.clientY});
    },

    onPointerMove({pointerId, clientX: x, clientY: y}) {
      const previousPoint = gesture.points.get(pointerId);
      if (!previousPoint) {
        return;
      }
      const otherPoint = [...gesture.points.values()].find(
        point => point !== previousPoint,
      );
      gesture.points.set(pointerId, {x, y});
      gesture.distance += measureDistance(previousPoint, {x, y});
      if (otherPoint) {
        onPinch?.(
          measureDistance(otherPoint, {x, y}) /
            measureDistance(otherPoint, previousPoint),
        );
      } else {
        onDrag({x: x - previousPoint.x, y: y - previousPoint.y});
      }
    },

    onPointerUp: endPointer,
    onPointerCancel: endPointer,
  };
}
