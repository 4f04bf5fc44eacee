import {useState} from 'react';
import {flushSync} from 'react-dom';

import {usePointerGesture} from './usePointerGesture';

export function FakeMarker({marker, projection}) {
  const {label, anchorY = 1, zIndex, onPress, onDragEnd} = marker;
  const [draggedPoint, setDraggedPoint] = useState(null);
  const {x, y} = draggedPoint ?? projection.getPoint(marker);

  const dragHandlers = usePointerGesture({
    // Synchronous, so that the next pointer event reads the new point.
    onDrag: step =>
      flushSync(() => setDraggedPoint({x: x + step.x, y: y + step.y})),
    onDragEnd() {
      setDraggedPoint(null);
      onDragEnd(projection.getPosition({x, y}));
    },
    onTap: () => setDraggedPoint(null),
  });

  const style = {
    position: 'absolute',
    left: Math.round(x),
    top: Math.round(y),
    zIndex,
    display: 'flex',
    width: 'max-content',
    transform: `translate(-50%, ${-100 * anchorY}%)`,
    cursor: onDragEnd ? 'move' : 'pointer',
    pointerEvents: onPress || onDragEnd ? 'auto' : 'none',
  };
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      data-marker-id={marker.id}
      style={style}
      {...(onDragEnd && dragHandlers)}>
      {marker.content}
    </div>
  );
}
