import { inert } from './stub';

export interface NativeView {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: NativeView[];
  /** React's own record of it, to which events go. */
  handle: unknown;
}

export const PHONE_ROOT = 1;
export const CAR_ROOT = 11;
export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
/** Nothing is laid out: every view is told that it has this frame. */
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: 300 };
const FRAME_NUMBERS = Object.values(FRAME);

const FIRST_EVENTS: Record<string, [type: string, payload: object]> = {
  RNCSafeAreaProvider: ['topInsetsChange', SAFE_AREA],
  MLRNMapView: ['topDidFinishLoadingStyle', {}],
};

function clone(view: NativeView, props: object = {}, children = view.children): NativeView {
  return { ...view, props: { ...view.props, ...props }, children };
}

/** Leaves out the screens under the top of a stack, and tabs that are not chosen. */
function shownAmong(views: NativeView[]): NativeView[] {
  return views
    .filter(({ props }) => props.activityState !== 0 && props.display !== 'none')
    .flatMap((view) => [
      view,
      ...shownAmong(view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children),
    ]);
}

function wordsOf({ name, props, children }: NativeView): string {
  return name === 'RCTRawText' ? String(props.text) : children.map(wordsOf).join('');
}

/** Takes the place of Fabric: it keeps the tree of native views that React commits, and sends events back. */
export class Display {
  private readonly roots = new Map<number, NativeView[]>();
  private unannounced: NativeView[] = [];
  private dispatch: (handle: unknown, type: string, payload: object) => void = () => {};

  constructor(private readonly soon: (callback: () => void) => void) {}

  readonly uiManager = inert({
    unstable_DiscreteEventPriority: 1,
    unstable_DefaultEventPriority: 0,
    unstable_getCurrentEventPriority: () => 0,
    registerEventHandler: (dispatch: Display['dispatch']) => void (this.dispatch = dispatch),
    createNode: (tag: number, name: string, _root: number, props: object | null, handle: unknown) => {
      const view = { tag, name, props: { ...props }, children: [], handle };
      this.unannounced.push(view);
      return view;
    },
    cloneNodeWithNewProps: (view: NativeView, props: object) => clone(view, props),
    cloneNodeWithNewChildren: (view: NativeView) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: object) => clone(view, props, []),
    appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (views: NativeView[], view: NativeView) => views.push(view),
    completeRoot: (root: number, views: NativeView[]) => {
      this.roots.set(root, views);
      const added = this.unannounced.splice(0);
      if (added.length > 0) this.soon(() => added.forEach((view) => this.announce(view)));
    },
  });

  readonly dom = {
    linkRootNode: () => ({}),
    getParentNode: () => null,
    getChildNodes: () => [],
    getBoundingClientRect: () => FRAME_NUMBERS,
    measure: (_view: NativeView, give: (...frame: number[]) => void) => give(...FRAME_NUMBERS, 0, 0),
    measureInWindow: (_view: NativeView, give: (...frame: number[]) => void) => give(...FRAME_NUMBERS),
    measureLayout: (_view: NativeView, _to: NativeView, _fail: unknown, give: (...frame: number[]) => void) =>
      give(...FRAME_NUMBERS),
  };

  views(root = PHONE_ROOT): NativeView[] {
    return shownAmong(this.roots.get(root) ?? []);
  }

  /** All that a reader or a screen reader would find, a line for each view. */
  text(): string {
    return this.views()
      .flatMap((view) => [
        view.props.accessibilityLabel,
        view.name === 'RCTText' ? wordsOf(view) : view.name.includes('TextInput') && view.props.text,
      ])
      .filter(Boolean)
      .join('\n');
  }

  /** Puts a finger on the topmost control of that name. The result lifts it. */
  hold(name: string | RegExp): () => void {
    const view = this.find(name, ({ props }) => props.accessible === true);
    const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: performance.now() };
    this.dispatch(view.handle, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
    return () =>
      this.dispatch(view.handle, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
  }

  type(label: string, text: string): void {
    const { handle, tag } = this.find(label, ({ name }) => name.includes('TextInput'));
    this.dispatch(handle, 'topChange', { text, target: tag, eventCount: 1 });
  }

  private find(name: string | RegExp, isOfKind: (view: NativeView) => boolean): NativeView {
    const view = this.views().findLast((each) => {
      const own = String(each.props.accessibilityLabel ?? wordsOf(each));
      return isOfKind(each) && (typeof name === 'string' ? own === name : name.test(own));
    });
    if (!view) throw new Error(`Nothing is called ${name} on this screen:\n${this.text()}`);
    return view;
  }

  private announce({ handle, name, props }: NativeView): void {
    if (props.onLayout) this.dispatch(handle, 'topLayout', { layout: FRAME });
    const first = FIRST_EVENTS[name];
    if (first) this.dispatch(handle, ...first);
  }
}
