export interface BackendRequest {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type BackendAnswer = { status: number; text: string } | "unreachable" | "timeout";

export interface StreamListener {
  onEvent: (name: string, data: string) => void;
  /** The stream was refused, broke, fell silent or was closed by the server. */
  onEnd: () => void;
}

export interface BackendService {
  /** The server that this build belongs to. Without one, the user has to name theirs. */
  defaultAddress: string | null;
  /** What the account's list of devices calls this one. */
  deviceName: string;
  send(request: BackendRequest): Promise<BackendAnswer>;
  /** Follows server-sent events. Gives the function that stops, after which nothing is told. */
  listen(request: BackendRequest, listener: StreamListener): () => void;
}
