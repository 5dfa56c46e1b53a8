type Listener = (event: unknown) => void;

export interface NativeEvents {
  emit(name: string, event: unknown): void;
  removeAllListeners(): void;
}

const installed = new Map<string, object>();

type Lookup = (name: string) => unknown;
const expoModules = jest.requireMock<Record<string, Lookup>>("expo-modules-core");
for (const lookup of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const preset = expoModules[lookup];
  expoModules[lookup] = (name) => installed.get(name) ?? preset?.(name);
}

/** Stands in for one native module, so that its library's own JavaScript runs on top of it. */
export function installNativeModule(name: string, members: object = {}): NativeEvents {
  const listeners = new Set<{ name: string; listener: Listener }>();
  installed.set(name, {
    ...members,
    __expo_module_name__: name,
    addListener(event: string, listener: Listener) {
      const entry = { name: event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  });
  return {
    emit: (event, payload) =>
      listeners.forEach((entry) => entry.name === event && entry.listener(payload)),
    removeAllListeners: () => listeners.clear(),
  };
}
