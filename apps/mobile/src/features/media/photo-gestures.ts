import { clamp } from '@convoy/core';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP_DP = 8;
const SWIPE_DP = 60;
const DISMISS_DP = 120;

export interface Size {
  width: number;
  height: number;
}

interface Pose {
  x: number;
  y: number;
  scale: number;
}

/** Where the fingers are, from the middle of the screen. */
interface Grip {
  x: number;
  y: number;
  spreadDp: number;
  fingers: number;
}

export interface Scene {
  screen: Size;
  /** The photo's width over its height. */
  aspect: number;
  onStep: (by: 1 | -1) => void;
  onDismiss: () => void;
}

const AT_REST: Pose = { x: 0, y: 0, scale: 1 };

/** Scales around the point that was gripped, and carries that point to where the fingers now are. */
function follow(pose: Pose, from: Grip, to: Grip, scale: number): Pose {
  const growth = scale / pose.scale;
  return { x: to.x - (from.x - pose.x) * growth, y: to.y - (from.y - pose.y) * growth, scale };
}

function keptOnScreen({ x, y, scale }: Pose, { screen, aspect }: Scene): Pose {
  const width = Math.min(screen.width, screen.height * aspect) * scale;
  const [slackX, slackY] = [
    Math.max(0, width - screen.width) / 2,
    Math.max(0, width / aspect - screen.height) / 2,
  ];
  return { x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY), scale };
}

function gripOf({ nativeEvent }: GestureResponderEvent, screen: Size): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX - screen.width) / 2,
    y: (first.pageY + second.pageY - screen.height) / 2,
    spreadDp: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
    fingers: nativeEvent.touches.length,
  };
}

/** Pinch or double-tap to zoom and drag to look around; unzoomed, swipe sideways to step and up or down to leave. */
export class PhotoGestures {
  private readonly offset = new Animated.ValueXY();
  private readonly scale = new Animated.Value(1);
  readonly transform = [...this.offset.getTranslateTransform(), { scale: this.scale }];
  private pose = AT_REST;
  private held: { pose: Pose; grip: Grip } | null = null;
  private kind: 'tap' | 'drag' | 'pinch' = 'tap';
  private lastTapMs = -Infinity;

  handlers(scene: Scene): ViewProps {
    // Also when a finger joins or leaves, which would otherwise make the photo jump.
    const takeHold = (event: GestureResponderEvent): void => {
      this.held = { pose: this.pose, grip: gripOf(event, scene.screen) };
      if (this.held.grip.fingers > 1) this.kind = 'pinch';
    };
    return {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: () => void (this.kind = 'tap'),
      onResponderStart: takeHold,
      onResponderEnd: takeHold,
      onResponderMove: (event) => this.move(gripOf(event, scene.screen), scene),
      onResponderRelease: (event) => this.release(gripOf(event, scene.screen), event.timeStamp, scene),
      onResponderTerminate: () => this.show(keptOnScreen(this.pose, scene)),
    };
  }

  private move(to: Grip, scene: Scene): void {
    if (!this.held) return;
    const { pose, grip: from } = this.held;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    if (this.kind === 'tap' && Math.hypot(dx, dy) < TAP_SLOP_DP) return;
    if (this.kind === 'tap') this.kind = 'drag';
    if (this.kind === 'drag' && pose.scale === 1)
      return this.show({ ...AT_REST, ...(Math.abs(dx) > Math.abs(dy) ? { x: dx } : { y: dy }) });
    const scale = clamp((pose.scale * to.spreadDp) / from.spreadDp, 1, MAX_SCALE);
    this.show(keptOnScreen(follow(pose, from, to, scale), scene));
  }

  private release(grip: Grip, atMs: number, scene: Scene): void {
    const { x, y, scale } = this.pose;
    if (this.kind === 'tap') {
      const isSecond = atMs - this.lastTapMs < DOUBLE_TAP_MS;
      this.lastTapMs = isSecond ? -Infinity : atMs;
      if (isSecond)
        this.show(keptOnScreen(follow(this.pose, grip, grip, scale > 1 ? 1 : DOUBLE_TAP_SCALE), scene));
    } else if (scale === 1) {
      this.show(AT_REST);
      if (Math.abs(x) > SWIPE_DP) scene.onStep(x < 0 ? 1 : -1);
      else if (Math.abs(y) > DISMISS_DP) scene.onDismiss();
    }
  }

  private show(pose: Pose): void {
    this.pose = pose;
    this.offset.setValue(pose);
    this.scale.setValue(pose.scale);
  }
}
