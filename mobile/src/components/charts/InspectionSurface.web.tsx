import {
  useEffect,
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { duration } from '@/constants/tokens';
import type { Pixel, SurfaceProps } from './surfaceProps';

const SURFACE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  touchAction: 'pan-y',
  userSelect: 'none',
  cursor: 'crosshair',
};
const ONLY_SPOKEN: CSSProperties = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  clipPath: 'inset(50%)',
};

function pixelOf({ clientX, clientY, currentTarget }: PointerEvent): Pixel {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Hover, the arrow keys, or press and hold. A finger's reading stays when it lifts, until a tap. */
export function InspectionSurface({
  summary,
  spokenReading,
  onPoint,
  onStep,
  onTap,
  children,
}: SurfaceProps): ReactElement {
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const holding = useRef(false);
  const cancelHold = (): void => clearTimeout(holdTimer.current);
  useEffect(() => cancelHold, []);

  function press(event: PointerEvent): void {
    if (event.pointerType === 'mouse') return;
    const pixel = pixelOf(event);
    holding.current = false;
    holdTimer.current = setTimeout(() => {
      holding.current = true;
      onPoint(pixel);
    }, duration.longPress);
  }
  function lift(event: PointerEvent): void {
    cancelHold();
    const touched = event.pointerType !== 'mouse';
    if (touched && holding.current) return;
    if (touched) onPoint(null);
    if (event.button === 0) onTap?.(pixelOf(event));
  }
  function step({ key }: KeyboardEvent): void {
    if (key === 'ArrowLeft' || key === 'ArrowRight') onStep(key === 'ArrowRight' ? 1 : -1);
    if (key === 'Enter') onTap?.(null);
  }

  return (
    <>
      <div
        role="img"
        aria-label={summary}
        tabIndex={0}
        style={SURFACE}
        onPointerDown={press}
        onPointerUp={lift}
        onPointerCancel={cancelHold}
        onPointerMove={(event) =>
          (event.pointerType === 'mouse' || holding.current) && onPoint(pixelOf(event))
        }
        onPointerLeave={(event) => event.pointerType === 'mouse' && onPoint(null)}
        onContextMenu={(event) => event.preventDefault()}
        onKeyDown={step}
      >
        {children}
      </div>
      <span aria-live="polite" style={ONLY_SPOKEN}>
        {spokenReading}
      </span>
    </>
  );
}
