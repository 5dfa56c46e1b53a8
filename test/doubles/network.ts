import type { NetworkService } from "@/services/network";

export interface ManualNetwork extends NetworkService {
  connected: boolean;
  setConnected(connected: boolean): void;
}

export function createManualNetwork(): ManualNetwork {
  const listeners = new Set<(connected: boolean) => void>();
  const network: ManualNetwork = {
    connected: true,
    watch(listener) {
      listeners.add(listener);
      listener(network.connected);
      return () => void listeners.delete(listener);
    },
    setConnected(connected) {
      network.connected = connected;
      listeners.forEach((listener) => listener(connected));
    },
  };
  return network;
}
