type Listener = (event: unknown) => void;

interface NativeEvents {
  emit: (name: string, event: unknown) => void;
  removeAllListeners: () => void;
}

// The preset has an ExpoGo module, which would make the libraries behave as they do in Expo Go.
const installed = new Map<string, object | null>([["ExpoGo", null]]);

type Lookup = (name: string) => unknown;
const expoModules = jest.requireMock<Record<string, Lookup>>("expo-modules-core");
for (const lookup of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const preset = expoModules[lookup];
  expoModules[lookup] = (name) => (installed.has(name) ? installed.get(name) : preset?.(name));
}

/** Stands in for one native module, so that its library's own JavaScript runs on top of it. */
export function installNativeModule(name: string, members: object = {}): NativeEvents {
  const listeners = new Set<{ event: string; listener: Listener }>();
  const emit: NativeEvents["emit"] = (event, payload) => {
    for (const entry of listeners) if (entry.event === event) entry.listener(payload);
  };
  installed.set(name, {
    ...members,
    __expo_module_name__: name,
    emit,
    addListener(event: string, listener: Listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  });
  return { emit, removeAllListeners: () => listeners.clear() };
}
