type Listener = (...args: unknown[]) => void;

const listenersOf = new WeakMap<object, Map<string, Set<Listener>>>();

function listeners(emitter: object, event: string): Set<Listener> {
  const byEvent = listenersOf.get(emitter) ?? new Map<string, Set<Listener>>();
  const found = byEvent.get(event) ?? new Set();
  listenersOf.set(emitter, byEvent.set(event, found));
  return found;
}

/** The base of Expo's native modules and shared objects. */
export class Emitter {
  addListener(event: string, listener: Listener): { remove(): void } {
    listeners(this, event).add(listener);
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener): void {
    listeners(this, event).delete(listener);
  }

  removeAllListeners(event: string): void {
    listeners(this, event).clear();
  }

  emit(event: string, ...args: unknown[]): void {
    for (const listener of [...listeners(this, event)]) listener(...args);
  }

  release(): void {}
}

const NOT_A_METHOD = /^(then$|toJSON$|[_$A-Z])/;

/** A native object whose other methods all do nothing, and resolve to null. */
export function inert<Own extends object>(own: Own = {} as Own): Own {
  return new Proxy(own, {
    get(target, key, receiver): unknown {
      if (key in target || typeof key === 'symbol' || NOT_A_METHOD.test(key))
        return Reflect.get(target, key, receiver);
      return key === 'getConstants'
        ? () => ({})
        : () => Object.assign(Promise.resolve(null), { remove() {} });
    },
  });
}

export class InertObject extends Emitter {
  constructor() {
    super();
    return inert(this);
  }
}
