import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkService } from "@/services/network";

export const network: NetworkService = {
  watch(listener) {
    // NetInfo would ask a Google address whether the internet works. Our own calls tell us that.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
